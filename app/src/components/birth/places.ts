import type { Localized } from '@dalmasil/saju/types';

interface Place {
  city: Localized;
  country: Localized;
  timeZone: string;
  longitude: number;
}

type Row = [
  cityKo: string,
  countryKo: string,
  city: string,
  country: string,
  zone: string,
  longitude: number,
];

const ROWS: Row[] = [
  ['서울', '대한민국', 'Seoul', 'South Korea', 'Asia/Seoul', 126.978],
  ['부산', '대한민국', 'Busan', 'South Korea', 'Asia/Seoul', 129.08],
  ['인천', '대한민국', 'Incheon', 'South Korea', 'Asia/Seoul', 126.71],
  ['대구', '대한민국', 'Daegu', 'South Korea', 'Asia/Seoul', 128.6],
  ['대전', '대한민국', 'Daejeon', 'South Korea', 'Asia/Seoul', 127.38],
  ['광주', '대한민국', 'Gwangju', 'South Korea', 'Asia/Seoul', 126.85],
  ['울산', '대한민국', 'Ulsan', 'South Korea', 'Asia/Seoul', 129.31],
  ['수원', '대한민국', 'Suwon', 'South Korea', 'Asia/Seoul', 127.03],
  ['청주', '대한민국', 'Cheongju', 'South Korea', 'Asia/Seoul', 127.49],
  ['전주', '대한민국', 'Jeonju', 'South Korea', 'Asia/Seoul', 127.15],
  ['창원', '대한민국', 'Changwon', 'South Korea', 'Asia/Seoul', 128.68],
  ['춘천', '대한민국', 'Chuncheon', 'South Korea', 'Asia/Seoul', 127.73],
  ['강릉', '대한민국', 'Gangneung', 'South Korea', 'Asia/Seoul', 128.88],
  ['제주', '대한민국', 'Jeju', 'South Korea', 'Asia/Seoul', 126.53],
  ['뉴욕', '미국', 'New York', 'United States', 'America/New_York', -74.01],
  ['워싱턴', '미국', 'Washington', 'United States', 'America/New_York', -77.04],
  ['보스턴', '미국', 'Boston', 'United States', 'America/New_York', -71.06],
  ['애틀랜타', '미국', 'Atlanta', 'United States', 'America/New_York', -84.39],
  ['시카고', '미국', 'Chicago', 'United States', 'America/Chicago', -87.63],
  ['댈러스', '미국', 'Dallas', 'United States', 'America/Chicago', -96.8],
  ['휴스턴', '미국', 'Houston', 'United States', 'America/Chicago', -95.37],
  ['덴버', '미국', 'Denver', 'United States', 'America/Denver', -104.99],
  ['피닉스', '미국', 'Phoenix', 'United States', 'America/Phoenix', -112.07],
  ['로스앤젤레스', '미국', 'Los Angeles', 'United States', 'America/Los_Angeles', -118.24],
  ['샌프란시스코', '미국', 'San Francisco', 'United States', 'America/Los_Angeles', -122.42],
  ['시애틀', '미국', 'Seattle', 'United States', 'America/Los_Angeles', -122.33],
  ['호놀룰루', '미국', 'Honolulu', 'United States', 'Pacific/Honolulu', -157.86],
  ['도쿄', '일본', 'Tokyo', 'Japan', 'Asia/Tokyo', 139.69],
  ['오사카', '일본', 'Osaka', 'Japan', 'Asia/Tokyo', 135.5],
  ['후쿠오카', '일본', 'Fukuoka', 'Japan', 'Asia/Tokyo', 130.4],
  ['베이징', '중국', 'Beijing', 'China', 'Asia/Shanghai', 116.41],
  ['상하이', '중국', 'Shanghai', 'China', 'Asia/Shanghai', 121.47],
  ['옌지', '중국', 'Yanji', 'China', 'Asia/Shanghai', 129.51],
  ['홍콩', '홍콩', 'Hong Kong', 'Hong Kong', 'Asia/Hong_Kong', 114.17],
  ['타이베이', '대만', 'Taipei', 'Taiwan', 'Asia/Taipei', 121.57],
  ['토론토', '캐나다', 'Toronto', 'Canada', 'America/Toronto', -79.38],
  ['밴쿠버', '캐나다', 'Vancouver', 'Canada', 'America/Vancouver', -123.12],
  ['시드니', '호주', 'Sydney', 'Australia', 'Australia/Sydney', 151.21],
  ['멜버른', '호주', 'Melbourne', 'Australia', 'Australia/Melbourne', 144.96],
  ['브리즈번', '호주', 'Brisbane', 'Australia', 'Australia/Brisbane', 153.03],
  ['오클랜드', '뉴질랜드', 'Auckland', 'New Zealand', 'Pacific/Auckland', 174.76],
  ['호찌민', '베트남', 'Ho Chi Minh City', 'Vietnam', 'Asia/Ho_Chi_Minh', 106.7],
  ['방콕', '태국', 'Bangkok', 'Thailand', 'Asia/Bangkok', 100.5],
  ['마닐라', '필리핀', 'Manila', 'Philippines', 'Asia/Manila', 120.98],
  ['싱가포르', '싱가포르', 'Singapore', 'Singapore', 'Asia/Singapore', 103.82],
  ['쿠알라룸푸르', '말레이시아', 'Kuala Lumpur', 'Malaysia', 'Asia/Kuala_Lumpur', 101.69],
  ['자카르타', '인도네시아', 'Jakarta', 'Indonesia', 'Asia/Jakarta', 106.85],
  ['델리', '인도', 'Delhi', 'India', 'Asia/Kolkata', 77.21],
  ['뭄바이', '인도', 'Mumbai', 'India', 'Asia/Kolkata', 72.88],
  ['울란바토르', '몽골', 'Ulaanbaatar', 'Mongolia', 'Asia/Ulaanbaatar', 106.92],
  ['타슈켄트', '우즈베키스탄', 'Tashkent', 'Uzbekistan', 'Asia/Tashkent', 69.24],
  ['알마티', '카자흐스탄', 'Almaty', 'Kazakhstan', 'Asia/Almaty', 76.89],
  ['두바이', '아랍에미리트', 'Dubai', 'United Arab Emirates', 'Asia/Dubai', 55.27],
  ['런던', '영국', 'London', 'United Kingdom', 'Europe/London', -0.13],
  ['파리', '프랑스', 'Paris', 'France', 'Europe/Paris', 2.35],
  ['베를린', '독일', 'Berlin', 'Germany', 'Europe/Berlin', 13.4],
  ['프랑크푸르트', '독일', 'Frankfurt', 'Germany', 'Europe/Berlin', 8.68],
  ['암스테르담', '네덜란드', 'Amsterdam', 'Netherlands', 'Europe/Amsterdam', 4.9],
  ['로마', '이탈리아', 'Rome', 'Italy', 'Europe/Rome', 12.5],
  ['마드리드', '스페인', 'Madrid', 'Spain', 'Europe/Madrid', -3.7],
  ['이스탄불', '튀르키예', 'Istanbul', 'Türkiye', 'Europe/Istanbul', 28.98],
  ['모스크바', '러시아', 'Moscow', 'Russia', 'Europe/Moscow', 37.62],
  ['멕시코시티', '멕시코', 'Mexico City', 'Mexico', 'America/Mexico_City', -99.13],
  ['상파울루', '브라질', 'São Paulo', 'Brazil', 'America/Sao_Paulo', -46.63],
  ['부에노스아이레스', '아르헨티나', 'Buenos Aires', 'Argentina', 'America/Argentina/Buenos_Aires', -58.38],
  ['카이로', '이집트', 'Cairo', 'Egypt', 'Africa/Cairo', 31.24],
  ['요하네스버그', '남아프리카 공화국', 'Johannesburg', 'South Africa', 'Africa/Johannesburg', 28.05],
];

export const PLACES: Place[] = ROWS.map(([cityKo, countryKo, city, country, timeZone, longitude]) => ({
  city: { ko: cityKo, en: city },
  country: { ko: countryKo, en: country },
  timeZone,
  longitude,
}));

/** Without case, spaces or accents. Syllables fall into their letters, so a half-typed 뉴요 finds 뉴욕. */
function searchable(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\s_]/g, '')
    .toLowerCase();
}

export function findPlaces(query: string): Place[] {
  const wanted = searchable(query);
  return PLACES.filter(
    ({ city, country, timeZone }) =>
      [city.ko, city.en, country.ko, country.en].some((name) => searchable(name).includes(wanted)) ||
      searchable(timeZone).startsWith(wanted),
  );
}
