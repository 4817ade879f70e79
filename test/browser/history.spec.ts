import { routes } from '@dalmasil/contract';
import type { Person } from '../support/client';
import { addPastSessions } from '../support/pastSessions';
import { button, choice, field } from './accountSteps';
import { heading, row, rows, swipeLeft, tab } from './dailySteps';
import { expect, test } from './fixtures';

const idsOf = async (person: Person) => (await person.call(routes.listSessions)).items.map(({ id }) => id);

test('groups by date, filters by type and teller, and searches', async ({ stack, phone }) => {
  const person = await stack.member({ rights: 4 });
  const { id, profileIds } = await person.consult();
  await person.ask(id, 'Berlin으로 이직할까요?');
  await stack.db.query(`update sessions set updated_at = '2025-06-15' where id = $1`, [id]);
  await person.consult({ profileIds, type: 'sajuDeep', topic: 'career', tellerId: 'action' });
  await person.consult({ profileIds, type: 'fortune', tellerId: 'action' });
  const page = await phone({ as: person, path: '/history' });

  await expect(rows(page)).toHaveText([/달님의 운세/, /달님의 직업운/, /달님의 사주6월 15일/]);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['오늘', '2025년 6월']);
  await choice(page, '사주').click();
  await expect(rows(page)).toHaveText([/직업운/, /달님의 사주/]);
  await button(page, /^상담사 고르기/).click();
  await choice(page, /^도진/).click();
  await expect(rows(page)).toHaveText([/직업운/]);
  await choice(page, '타로').click();
  await button(page, '전체 기록 보기').click();

  for (const typed of ['이직'.normalize('NFD'), ' bERLIN ']) {
    await expect(rows(page)).toHaveCount(3);
    await button(page, '기록 검색').click();
    await field(page, '검색어').fill(typed);
    await expect(rows(page)).toHaveText([/달님의 사주/]);
    await button(page, '검색 닫기').click();
  }
});

test('shows new and changed conversations on coming back', async ({ stack, phone }) => {
  const person = await stack.member({ rights: 1 });
  const page = await phone({ as: person, path: '/history' });
  await button(page, '상담하러 가기').click();
  await expect(heading(page, '달마실')).toBeVisible();
  const { profileIds } = await person.consult();
  await person.consult({ profileIds, type: 'fortune' });

  await tab(page, '기록').click();
  await expect(rows(page)).toHaveText([/달님의 운세/, /달님의 사주/]);
  await row(page, '달님의 사주').click();
  const reply = stack.model.hold();
  await field(page, '질문').fill('언제가 좋아요?');
  await button(page, '보내기').click();
  await reply.say('봄이 좋아요. ');
  await expect(page.getByRole('log')).toContainText('봄이 좋아요.');
  await button(page, '뒤로').click();
  await expect(rows(page)).toHaveText([/달님의 사주/, /달님의 운세/]);
  await reply.finish();
  await expect(rows(page)).toHaveText([/연우: 봄이 좋아요/, /달님의 운세/]);
});

test('a swipe deletes, and undo brings the row back', async ({ stack, phone }) => {
  const person = await stack.member();
  const [first] = await addPastSessions(stack, person, 2);
  const page = await phone({ as: person, path: '/history' });
  const swipeActions = page.getByText('삭제', { exact: true });

  await swipeLeft(page, row(page, '손님 1님의 사주'));
  await swipeActions.first().click();
  await expect(rows(page)).toHaveText([/손님 2/]);
  await button(page, '되돌리기').click();
  await expect(rows(page)).toHaveCount(2);

  await swipeLeft(page, row(page, '손님 2님의 사주'));
  await swipeActions.last().click();
  await expect.poll(() => idsOf(person)).toEqual([first]);
  await expect(rows(page)).toHaveText([/손님 1/]);
  await expect(page).toHaveURL('/history');
});

test('a delete that fails puts the row back and says so', async ({ stack, phone }) => {
  const person = await stack.member();
  await person.consult();
  const page = await phone({ as: person, path: '/history' });
  await page.route('**/sessions/*', (route) =>
    route.request().method() === 'DELETE' ? route.abort() : route.fallback(),
  );

  await button(page, '편집').click();
  await button(page, '달님의 사주 삭제').press('Enter');
  await expect(rows(page)).toHaveCount(0);
  await expect(page.getByText('삭제하지 못해서')).toBeVisible();
  await expect(rows(page)).toHaveCount(1);
});

test('a room says what deleting it means for the other person', async ({ stack, phone }) => {
  const [inviter, partner] = [await stack.member({ rights: 4 }), await stack.guest()];
  const room = await inviter.createRoom();
  await partner.join(room.inviteToken);
  await inviter.settled(room.id);
  await inviter.createRoom();

  const partnerPage = await phone({ as: partner, path: '/history' });
  await button(partnerPage, '편집').click();
  await button(partnerPage, '달님과 함께 보는 궁합 나가기').click();
  await expect(partnerPage.getByRole('dialog')).toContainText('내 기록에서만 사라져요');
  await button(partnerPage, '나가기').click();

  const page = await phone({ as: inviter, path: '/history' });
  await button(page, '편집').click();
  await button(page, '별님과 함께 보는 궁합 삭제').click();
  await expect(page.getByRole('dialog')).toContainText('상대도 이 방과 대화를 더는 볼 수 없어요');
  await button(page, '취소').click();
  await button(page, '함께 보는 궁합 삭제').click();
  await expect(page.getByRole('dialog')).toContainText('이용권은 돌려드려요');
  await button(page, '삭제').click();

  await tab(page, '홈').click();
  await expect(button(page, '이용권 2개')).toBeVisible();
  expect(await idsOf(inviter)).toEqual([room.id]);
  await expect.poll(() => idsOf(partner)).toEqual([]);
});

test('pages as it scrolls, also after a failure, and draws only the rows nearby', async ({
  stack,
  phone,
}) => {
  const person = await stack.member();
  await addPastSessions(stack, person, 250);
  const page = await phone({ as: person, path: '/history' });

  const scrollTo = (text: string) =>
    expect(async () => {
      await page.mouse.wheel(0, 5_000);
      expect(await page.getByText(text).count()).toBe(1);
    }).toPass({ intervals: [50] });
  await page.route('**/sessions?*cursor*', (route) => route.abort(), { times: 1 });

  await rows(page).first().hover();
  await scrollTo('이전 기록을 불러오지 못했어요');
  await button(page, '다시 시도').click();
  await scrollTo('손님 250님의 사주');
  await expect.poll(() => page.getByText(/^손님/).count()).toBeLessThan(100);
});
