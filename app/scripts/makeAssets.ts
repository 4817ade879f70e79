import { makeFonts } from './fonts';
import { makePortraits } from './portraits';

void Promise.all([makeFonts(), makePortraits()]);
