import { type Locale, LOCALES } from '@dalmasil/saju/types';
import escapeHtml from 'escape-html';

interface Words {
  title: string;
  steps: string[];
  deleted: string;
  kept: string;
  help: string;
}

const WORDS: Record<Locale, Words> = {
  ko: {
    title: '달마실 데이터 삭제',
    steps: [
      '가입한 이메일로 <a href="/sign-in">로그인</a>해 주세요. 앱이 없어도 돼요. 가입하지 않았다면 쓰던 기기에서 다음 단계만 하면 돼요.',
      '<a href="/settings">설정</a>에서 ‘내 데이터 삭제’를 누르고 확인해 주세요.',
    ],
    deleted: '계정, 프로필, 상담 기록, 이용권이 바로 지워지고 모든 기기에서 로그아웃돼요. 되돌릴 수 없어요.',
    kept: '결제 기록은 법에 따라 계정과 분리해 5년간 보관해요. 보상을 두 번 받지 못하도록, 알아볼 수 없게 바꾼 이메일 주소와 마지막 출석일은 30일간 보관해요.',
    help: '문의',
  },
  en: {
    title: 'Delete your Dalmasil data',
    steps: [
      '<a href="/sign-in">Sign in</a> with your e-mail address. You don’t need the app. If you never signed up, take only the next step, on the device that you used.',
      'In <a href="/settings">Settings</a>, choose “Delete my data” and confirm.',
    ],
    deleted:
      'Your account, profiles, readings and rights are deleted at once, and every device is signed out. This can’t be undone.',
    kept: 'Purchase records are kept for five years, as the law requires, with no link to your account. An unreadable form of your address and your last check-in date stay for 30 days, so that rewards can’t be claimed twice.',
    help: 'Questions',
  },
};

function section(locale: Locale, supportEmail: string | undefined): string {
  const { title, steps, deleted, kept, help } = WORDS[locale];
  const address = supportEmail && escapeHtml(supportEmail);
  return `<section lang="${locale}">
<h1>${title}</h1>
<ol>${steps.map((step) => `<li>${step}</li>`).join('')}</ol>
<p>${deleted}</p>
<p>${kept}</p>
${address ? `<p>${help}: <a href="mailto:${address}">${address}</a></p>` : ''}
</section>`;
}

/** The page that Google Play's listing links to. It needs no script and no app. */
export function deletionPage(supportEmail: string | undefined): string {
  return `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${WORDS.ko.title} · ${WORDS.en.title}</title>
<style>
html { min-height: 100%; background: linear-gradient(#11153a, #35226e); color: #f3f1fa }
main { max-width: 480px; margin: auto; font: 15px/1.6 system-ui, sans-serif; word-break: keep-all }
section { margin: 16px 8px; padding: 4px 20px; border-radius: 20px; background: #ffffff14 }
h1 { font: bold 22px/1.4 Georgia, serif }
ol { padding-left: 20px }
a { color: #f2c14e; font-weight: bold }
</style>
<main>${LOCALES.map((locale) => section(locale, supportEmail)).join('')}</main>
</html>`;
}
