import { routes } from '@dalmasil/contract';
import { expect, test } from './fixtures';

test("the guide previews the user's own fortune in both sizes, with each phone's steps", async ({
  stack,
  phone,
}) => {
  const person = await stack.guest();
  const profile = await person.addProfile();
  const { score, headline } = await person.call(routes.getFortune, { query: { profileId: profile.id } });
  const page = await phone({ as: person, path: '/settings' });

  await expect(page.getByText('알림은 휴대폰 앱에서 받을 수 있어요')).toBeVisible();
  await page.getByRole('button', { name: '홈 화면 위젯' }).click();
  for (const name of [/^작은 위젯/, /^넓은 위젯/]) {
    await expect(page.getByRole('img', { name })).toContainText(headline.ko);
    await expect(page.getByRole('img', { name })).toHaveAccessibleName(new RegExp(`중 ${score}점`));
  }
  await page.getByRole('radio', { name: '안드로이드' }).click();
  await expect(page.getByText('‘위젯’을 누르고 달마실을 찾아요.')).toBeVisible();
});
