import type { onboarding as ko } from '../ko/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof ko> = {
  tagline: 'A moonlit chat about your Saju,\nthe Korean birth chart',
  trySaju: 'Try Saju',
  signIn: 'Sign in',
  consent: {
    disclaimer:
      'Readings are written by AI, for entertainment. For important decisions, rely on real information and expert advice.',
    agree: 'I’m 14 or older, and agree to send my chart and questions to the AI provider',
    missing: 'Tick the box above to begin.',
    details: 'What you’re agreeing to',
    title: 'What you agree to',
    age: { title: 'You are 14 or older', body: 'Dalmasil is not for children under 14.' },
    ai: {
      title: 'AI writes the readings',
      body: 'We calculate your chart from the Korean almanac, and AI puts its meaning into words.',
    },
    transfer: {
      title: 'Your chart and questions go to the AI provider',
      body: 'We send the profile’s name, gender and chart, and the conversation. We never send your e-mail address or the profile’s birth date.',
    },
  },
};
