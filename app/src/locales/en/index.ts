import { chat } from './chat';
import { common } from './common';
import { compatibility } from './compatibility';
import { errors } from './errors';
import { face } from './face';
import { fortune } from './fortune';
import { history } from './history';
import { home } from './home';
import { legal } from './legal';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { rights } from './rights';
import { room } from './room';
import { saju } from './saju';
import { settings } from './settings';
import { share } from './share';
import { signIn } from './signIn';
import { tarot } from './tarot';
import { tellers } from './tellers';
import { widget } from './widget';

export const en = {
  chat,
  common,
  compatibility,
  errors,
  face,
  fortune,
  history,
  home,
  legal,
  onboarding,
  profile,
  rights,
  room,
  saju,
  settings,
  share,
  signIn,
  tarot,
  tellers,
  widget,
};
