import type { face as ko } from '../ko/face';
import type { Translation } from '../translation';

export const face: Translation<typeof ko> = {
  steps: {
    empty: {
      title: 'Let’s see your face',
      hint: 'Just you, facing the camera in good light, with your forehead showing.',
    },
    preparing: { title: 'Preparing your photo', hint: 'Making it smaller and removing its location.' },
    checking: { title: 'Looking for a face', hint: 'This check stays on your device.' },
    ready: { title: 'There you are', hint: 'We found one face. Nothing is sent yet.' },
    refused: { title: 'Show one face clearly' },
    sending: { title: 'Reading your face', hint: 'A careful look, from forehead to chin.' },
    failed: {
      title: 'The reading didn’t come',
      hint: 'Your rights are back. You can send this photo again.',
    },
    unsupported: {
      title: 'Photos can’t be read right now',
      hint: 'It isn’t your photo: the AI model in use doesn’t accept images. Your rights are back, and Saju and tarot still work.',
    },
    unreadable: { title: 'We can’t open that photo', hint: 'Choose another, or take a new one.' },
  },
  foundNone: 'We found no face.\nNothing was sent or charged.',
  foundSeveral: 'We found {{count}} faces.\nNothing was sent or charged.',
  terms: {
    title: 'What happens to your photo',
    sent: 'It goes to the AI provider below, without its location, only to write your reading.',
    dropped: 'Dalmasil never stores it, and deletes it as soon as the reading ends.',
    limits: 'The reading is for fun. It never guesses at health, ethnicity or faults of character.',
  },
  consent: 'I agree to send my face photo to {{provider}}',
  unnamedProvider: 'the AI provider',
  consentNeeded: 'A face reading needs your consent first.',
  camera: 'Camera',
  gallery: 'Gallery',
  another: 'Use another photo',
  send: 'Read my face',
  denied: {
    camera: {
      title: 'Camera access is off',
      message:
        'We need the camera to take the photo for your reading. Allow it in Settings, or choose one from your gallery.',
    },
    gallery: {
      title: 'Photo access is off',
      message:
        'We need your gallery so you can choose the photo for your reading. Allow it in Settings, or take a new one.',
    },
  },
  openSettings: 'Open Settings',
  map: 'The three courts and five features',
  mapHint: 'A drawing, not your face. Tap any part.',
  regions: {
    upper: {
      name: 'Upper',
      title: 'Upper court · your early years',
      meaning:
        'Tradition divides a face into three courts. Hairline to brows stands for youth, learning and help from elders.',
    },
    middle: {
      name: 'Middle',
      title: 'Middle court · your prime',
      meaning:
        'Brows to the tip of the nose stands for the years from thirty to fifty: your drive, and what you build yourself.',
    },
    lower: {
      name: 'Lower',
      title: 'Lower court · your later years',
      meaning:
        'Upper lip to chin stands for life after fifty: your home, and the people who stay beside you.',
    },
    brows: {
      name: 'Brows',
      title: 'Brows · the guardian',
      meaning:
        'The roof over the eyes. Their grain and length speak of siblings, friends and the way you show care.',
    },
    eyes: {
      name: 'Eyes',
      title: 'Eyes · the inspector',
      meaning:
        'The weightiest of the five features. Their shape and light speak of your feel for people and timing.',
    },
    ears: {
      name: 'Ears',
      title: 'Ears · the listener',
      meaning:
        'They gather the world’s voices. Rim and lobe speak of childhood luck and the wisdom to listen.',
    },
    nose: {
      name: 'Nose',
      title: 'Nose · the judge',
      meaning:
        'The mountain at the centre. Its bridge speaks of self-belief, and its wings of how you handle money.',
    },
    mouth: {
      name: 'Mouth',
      title: 'Mouth · the gatekeeper',
      meaning:
        'The door for words and luck. Lips and corners speak of how you express yourself, and how you give.',
    },
  },
  photoGone: 'Your photo is gone from this app and our server. Follow-up answers draw on this reading.',
  sendAgain: 'Send it again',
  ask: 'Ask {{teller}} more',
};
