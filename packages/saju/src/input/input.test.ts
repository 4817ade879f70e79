import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeChart, normalizeBirth, parseDate, parseSolarDate, parseTime } from '..';
import { SEED, TODAY, born, datesBetween, refusalOf, times } from '../../test/births';

const fullWidth = (text) =>
  text.replace(/[!-~]/g, (ascii) => String.fromCharCode(ascii.charCodeAt(0) + 0xfee0));

describe('parseDate', () => {
  it.each([
    ...[
      '19900515',
      '1990.5.15',
      '1990. 5. 15.',
      '1990/5/15',
      '1990 05 15',
      '1990-5-15',
      '1990 0515',
      '1990515',
    ],
    ...[
      '1990년 5월 15일',
      '1990년5월15일생',
      '1990년 5월 15일(생)',
      '1990년 05월 15일 출생',
      '1990年5月15日',
    ],
    ...[
      '1990년 5월 15일'.normalize('NFD'),
      '１９９０．５．１５',
      '1990–05—15',
      '1990ㅡ05ㅡ15',
      '1990ㆍ5ㆍ15',
    ],
    ...['\ufeff 1990\u00a0-\u200b05-15\n', '1990.05.15 (화)', '1990년 5월 15일 화요일', '양력 1990.5.15'],
    ...[
      'May 15 1990',
      'May 15th, 1990',
      '15 May 1990',
      '15th of MAY, 1990',
      'Tue, 15-May-1990',
      '1990 May 15',
    ],
    ...[
      '15/05/1990',
      '05/15/1990',
      '15.5.1990',
      '15051990',
      '900515',
      '90.5.15',
      "'90년 5월 15일",
      '15/5/90',
    ],
    ...[
      '1990.5.15일생',
      '1990년 5.15',
      '1990 5월 15일',
      '1990년도 5월 15일',
      '1990.5.15(+)',
      '1990.5.15(陽)',
    ],
  ])('reads %j', (typed) => expect(parseDate(typed)).toBe('1990-05-15'));

  it.each([
    '05/06/1990',
    '05061990',
    '050615',
    '05.6.15',
    '25년 1월 2일',
    'May 15 05',
    '1990111',
    '1990051',
    '음력 1990.5.15',
    '1990.4.21(-)',
    '1990.4.21(陰)',
  ])('does not guess at %j', (typed) => expect(refusalOf(() => parseDate(typed))).toBe('ambiguous-date'));

  it.each([
    '',
    '1990',
    '1990-05',
    '1990-13-01',
    '1990-00-10',
    '1990-05-32',
    '199-05-15',
    '199O-05-15',
    'l990-05-15',
    '1990-0:-15',
    'Ma 15 1990',
    '1990-05-15-1',
    '어제',
  ])('refuses %j', (typed) => expect(refusalOf(() => parseDate(typed))).toBe('no-such-date'));

  it('reads a day and month that are the same number, and leaves lunar 02-30 alone', () => {
    expect(parseDate('05/05/1990')).toBe('1990-05-05');
    expect(parseDate('음력 2018.2.30', 'lunar')).toBe('2018-02-30');
  });

  it('takes a leap month in words only when that calendar is chosen', () => {
    expect(parseDate('음력 2020년 윤4월 1일', 'lunarLeap')).toBe('2020-04-01');
    expect(refusalOf(() => parseDate('2020년 윤4월 1일', 'lunar'))).toBe('ambiguous-date');
    expect(parseDate('음력 2020.4.1(-) 평달', 'lunar')).toBe('2020-04-01');
    expect(refusalOf(() => parseDate('2020.4.1 평달', 'lunarLeap'))).toBe('ambiguous-date');
  });
});

describe('parseSolarDate', () => {
  it.each([
    ['1900-01-01', null],
    ['2100.12.31', null],
    ['1899-12-31', 'before-1900'],
    ['2101-01-01', 'in-future'],
    ['2100-02-29', 'no-such-date'],
    ['90.5.15', 'ambiguous-date'],
  ])('answers %s with %s', (typed, reason) => expect(refusalOf(() => parseSolarDate(typed))).toBe(reason));
});

describe('parseTime', () => {
  const READINGS = {
    '14:30': [
      '1430',
      '오후 2:30',
      '오후 2시 반',
      '오후2시30분',
      '14시 30분',
      '2:30 pm',
      '2:30P.M.',
      'PM 2:30',
      '14:30:00',
      '14.30',
      '14h30',
      '오후 14:30',
      '낮 2시반쯤',
      '오후 두 시 반',
      '14,30',
      '14:30시',
      '1430 hrs',
      '2:30p',
      '午後2時30分',
      '약 오후 2시 반 정도',
      'around 2:30 in the afternoon',
    ],
    '09:30': ['930', '0930', '9:30', '아침 9시 30분경', '9 30 am'],
    '03:00': ['새벽 3시', '밤 3시', '3am', '3시 정각', '새벽 세시', '새벽 3시 무렵', '3 in the morning'],
    '00:00': ['밤 12시', '자정', '오전 12시', 'midnight', '0시', '밤 열두 시'],
    '00:05': ['12:05 am', '새벽 12시 5분', '오전 0시 5분'],
    '12:00': ['낮 12시', '정오', '오후 12시', '12 pm', 'Noon'],
    '23:00': ['밤 11시', '저녁 11시', '23', '밤 열한시', '11 at night'],
  };
  it.each(Object.entries(READINGS).flatMap(([time, forms]) => forms.map((typed) => [typed, time])))(
    'reads %j as %s',
    (typed, time) => expect(parseTime(typed)).toBe(time),
  );

  it.each([
    '',
    '24:00',
    '25:49',
    '08:60',
    '14:3',
    '1::30',
    '오전 14:30',
    '새벽 11시',
    '14:30:99',
    '12345',
    '2:30 am pm',
    '모름',
    '오후 2~3시',
    '11:30 midnight',
    '-1:30',
  ])('refuses %j', (typed) => expect(refusalOf(() => parseTime(typed))).toBe('bad-time'));
});

describe('normalizeBirth', () => {
  it.each(['Asia/Seoul', ' asia/seoul ', 'ROK', ''])('takes the zone %j as none', (timeZone) => {
    expect(normalizeBirth(born('19900515', '2:30 pm', { timeZone }))).toStrictEqual(
      born('1990-05-15', '14:30'),
    );
  });

  it('keeps the options, and a zone under the name that was given', () => {
    const options = {
      timeMode: 'solar',
      dayBoundary: 'midnight',
      timeZone: 'Asia/Kolkata',
      longitude: 0,
    } as const;
    expect(normalizeBirth(born('1990.5.15', null, options))).toStrictEqual(born('1990-05-15', null, options));
  });

  it("never gives one person another's spelling of a zone", () => {
    const zones = ['ASIA/HO_CHI_MINH', 'Asia/Ho_Chi_Minh'];
    const [, second] = zones.map((timeZone) => normalizeBirth(born('1990-05-15', null, { timeZone })));
    expect(second.timeZone).toBe('Asia/Ho_Chi_Minh');
  });

  it.each(['Mars/Olympus', 'KST', 'CST', 'BST'])('refuses the zone %s', (timeZone) => {
    expect(refusalOf(() => normalizeBirth(born('1990-05-15', null, { timeZone })))).toBe('bad-time-zone');
  });
});

describe('any typed birth', () => {
  const DATE_FORMS = [
    (y, m, d) => `${y}${m}${d}`,
    (y, m, d) => `${y}. ${+m}. ${+d}.`,
    (y, m, d) => `${y}년 ${+m}월 ${+d}일`,
    (y, m, d) => new Date(`${y}-${m}-${d}`).toUTCString().slice(0, 16),
  ];
  const TIME_FORMS = [
    (h, m) => `${+h}${m}`,
    (h, m) => `${h < 12 ? '오전' : '오후'} ${h % 12 || 12}시 ${+m}분`,
    (h, m) => `${h % 12 || 12}:${m} ${h < 12 ? 'AM' : 'PM'}`,
  ];
  const KEYBOARDS = [(text) => text, fullWidth, (text) => ` ${text.normalize('NFD')}\u3000`];

  it('gives the chart of its clean form', () => {
    const forms = fc.tuple(
      ...[DATE_FORMS, TIME_FORMS, KEYBOARDS].map((choices) => fc.constantFrom(...choices)),
    );
    fc.assert(
      fc.property(
        datesBetween('1900-01-01', TODAY),
        times,
        forms,
        (date, time, [dateForm, timeForm, keyboard]) => {
          const typed = born(keyboard(dateForm(...date.split('-'))), keyboard(timeForm(...time.split(':'))));
          expect(normalizeBirth(typed)).toEqual(born(date, time));
          expect(computeChart(typed, TODAY)).toEqual(computeChart(born(date, time), TODAY));
        },
      ),
      { seed: SEED, numRuns: 1000 },
    );
  });

  it('is either clean afterwards or refused with a reason', () => {
    const pieces = fc.constantFrom(
      ...'0123456789-.:/ 년월일시분'.split(''),
      '1990',
      '12',
      'may',
      'pm',
      '오후',
      '😀',
    );
    fc.assert(
      fc.property(fc.string({ unit: pieces, maxLength: 8 }), (typed) => {
        if (!refusalOf(() => parseDate(typed))) expect(parseDate(typed)).toMatch(/^\d{4}-\d\d-\d\d$/);
        if (!refusalOf(() => parseTime(typed))) expect(parseTime(typed)).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
      }),
      { seed: SEED, numRuns: 5000 },
    );
  });
});
