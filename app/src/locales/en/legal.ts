import type { legal as ko } from '../ko/legal';
import type { Translation } from '../translation';

export const legal: Translation<typeof ko> = {
  titles: { disclaimer: 'Disclaimer', privacy: 'Privacy policy', licenses: 'Open-source licences' },
  provider: {
    name: 'AI provider',
    country: 'Processed in',
    retention: 'Kept for',
    unstated: 'Not stated by the operator',
  },
  disclaimer: {
    entertainment: {
      title: 'Take it lightly',
      body: 'Dalmasil’s birth charts, compatibility, tarot, face readings and fortunes are entertainment. They are not scientific predictions, and they promise no outcome.',
    },
    ai: {
      title: 'We calculate, AI writes',
      body: 'Your chart, scores, dates and cards are calculated or drawn by Dalmasil under fixed rules. AI then writes the reading from them, and it can be wrong or clumsy. Cheongsan, Yeonu, Dojin and Bori are AI characters, not real people.',
    },
    experts: {
      title: 'Take big decisions to an expert',
      body: 'A reading is not medical, legal or financial advice. For health, money, contracts and anything else that matters, check the facts and talk to a qualified professional.',
    },
    schools: {
      title: 'If another calculator disagrees',
      body: 'Schools of Saju treat daylight saving, local time and the start of the day differently. Where that changes your chart, the result shows the other reading too.',
    },
    reports: {
      title: 'If an answer goes wrong',
      body: 'When an answer fails to arrive in full, the rights you spent are refunded automatically. To report an offensive or harmful answer, tap the flag under it.',
    },
    help: {
      title: 'If you are struggling',
      body: 'You don’t have to face it alone. In Korea, call 109 at any hour, or 119 in an emergency. Elsewhere, call your local crisis line or emergency number.',
    },
  },
  privacy: {
    collected: {
      title: 'What we hold, and why',
      body: 'We use profiles (name, gender, and date, time and place of birth) to calculate charts, and questions and answers to carry on your conversations. A member’s e-mail address is for signing in. Records of rights and purchases keep your balance correct. To limit abuse, we briefly keep your network address in a form that can’t be read back.',
    },
    provider: {
      title: 'What goes to the AI provider',
      body: 'Each time you ask for a reading, we send the profile’s name, gender and chart, and the conversation, over the network to the provider below. We never send your e-mail address or the profile’s birth date, but whatever you type in a question goes as typed. Without this consent we can’t give readings.',
    },
    photos: {
      title: 'Face photos',
      body: 'A photo goes to the AI provider only after you agree to that separately. Location and other metadata are removed on your device. Our server never stores the photo, and drops it as soon as the reading ends.',
    },
    rooms: {
      title: 'Shared rooms',
      body: 'The two people in a room see each other’s name, chart and messages. Birth dates and times are hidden, though someone who can read a chart could work them out. Messages marked “just between us” never go to the AI provider.',
    },
    partners: {
      title: 'Purchases and ads',
      body: 'The App Store or Google Play handles payment, and we never see your card. When you watch a rewarded ad, the ad network gets your account’s ID number, so that it can confirm the view. Profiles and conversations are never used for ads.',
    },
    retention: {
      title: 'How long we keep it',
      body: 'A member’s data stays until they delete it. A guest’s data is deleted after 180 days without a visit. We keep a copy of a reported message so that we can review it.',
    },
    deletion: {
      title: 'Changing and deleting',
      body: 'You can see and delete profiles and readings in the app at any time. “Delete my data” in Settings withdraws your consent and deletes everything at once, with two exceptions. Purchase records are kept as the law requires, with no link to your account. An unreadable form of your e-mail address and your last check-in date stay for 30 days, so that rewards can’t be claimed twice.',
    },
    children: { title: 'Children', body: 'Children under 14 may not sign up for or use Dalmasil.' },
  },
  licenses: {
    fonts: {
      title: 'Fonts',
      body: 'Pretendard (Kil Hyung-jin), Gowun Batang (The Gowun Batang Project Authors) and Noto Serif KR (Google) are used under the SIL Open Font License 1.1.',
    },
    tarot: {
      title: 'Tarot and zodiac art',
      body: 'The tarot figures and the twelve zodiac animals are icons by Lorc, Delapouite and others at game-icons.net, recoloured and combined under CC BY 3.0 (creativecommons.org/licenses/by/3.0).',
    },
    icons: { title: 'Icons', body: 'Feather icons by Cole Bemis are used under the MIT licence.' },
    face: {
      title: 'Finding faces',
      body: 'Faces are found on your device by Google MediaPipe’s BlazeFace model (Apache License 2.0), as converted by Vladimir Mandic (MIT licence).',
    },
  },
  notices: 'Licence texts',
};
