import type { Locale } from '@dalmasil/saju/types';
import type { Mail } from '../platform/mail';

type Words = Record<'name' | 'subject' | 'heading' | 'instruction' | 'warning' | 'ignore', string>;

const WORDS: Record<Locale, (code: string, minutes: number) => Words> = {
  ko: (code, minutes) => ({
    name: '달마실',
    subject: `[달마실] 인증번호 ${code}`,
    heading: '로그인 인증번호',
    instruction: `${minutes}분 안에 달마실에 입력해 주세요. 한 번만 쓸 수 있어요.`,
    warning: '인증번호는 누구에게도 알려 주지 마세요. 달마실은 전화나 메시지로 인증번호를 묻지 않아요.',
    ignore: '직접 요청하지 않으셨다면 이 메일은 무시하셔도 돼요.',
  }),
  en: (code, minutes) => ({
    name: 'Dalmasil',
    subject: `${code} is your Dalmasil code`,
    heading: 'Your sign-in code',
    instruction: `Enter it in Dalmasil within ${minutes} minutes. It works once.`,
    warning: 'Keep this code to yourself. We never call or message you to ask for it.',
    ignore: 'If you did not request it, you can ignore this e-mail.',
  }),
};

/** Tables and inline styles are the only layout that every mail program keeps. */
function page(code: string, words: Words, locale: Locale): string {
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.heading}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F5F5F7">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
  style="max-width:440px;text-align:center;word-break:keep-all;font:15px/1.6 -apple-system,'Apple SD Gothic Neo','Malgun Gothic',sans-serif">
<tr><td style="padding:32px 24px;border-radius:20px 20px 0 0;background:#11153A;background-image:linear-gradient(#11153A,#35226E);color:#F3F1FA">
  <p style="margin:0 0 20px;font:bold 22px Georgia,'AppleMyungjo',Batang,serif">${words.name}</p>
  <h1 style="margin:0;font-size:15px;font-weight:normal">${words.heading}</h1>
  <p style="margin:0;font-size:40px;font-weight:bold;letter-spacing:6px;color:#F2C14E">${code}</p>
</td></tr>
<tr><td style="padding:24px;border-radius:0 0 20px 20px;background:#FFFFFF;color:#17151F">
  <p style="margin:0 0 16px">${words.instruction}</p>
  <p style="margin:0;font-size:13px;color:#5F5C6E">${words.warning} ${words.ignore}</p>
</td></tr>
</table>
</body>
</html>`;
}

export function codeMail(code: string, minutes: number, locale: Locale): Omit<Mail, 'to'> {
  const words = WORDS[locale](code, minutes);
  const { subject, heading, instruction, warning, ignore, name } = words;
  const text = [`${heading}: ${code}`, instruction, `${warning}\n${ignore}`, name].join('\n\n');
  return { subject, text, html: page(code, words, locale) };
}
