import type { Page } from '@playwright/test';
import type { Stack } from '../support/stack';

/** Steps through the Korean screens that lead into the app. */

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
export const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });
export const consentBox = (page: Page) => page.getByRole('checkbox', { name: /만 14세 이상/ });

export async function fillBirth(
  page: Page,
  { name = '달님', calendar = '양력', date = '1990-05-15', time = '14:30', gender = '여성' } = {},
) {
  await field(page, '이름').fill(name);
  await choice(page, calendar).click();
  await choice(page, gender).click();
  await field(page, '생년월일').fill(date);
  await field(page, '태어난 시각').fill(time);
}

/** Gives the code that arrives over SMTP. */
export async function requestCode(page: Page, stack: Stack, email: string) {
  await field(page, '이메일').fill(email);
  await button(page, '인증번호 받기').click();
  return stack.mailbox.codeFor(email.trim().toLowerCase());
}

export async function signInByMail(page: Page, stack: Stack, email: string) {
  await field(page, '인증번호').fill(await requestCode(page, stack, email));
}
