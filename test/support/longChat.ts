import type { Stack } from './stack';

/** A reply of the usual length, with the Markdown that tellers use. */
export const MARKDOWN_REPLY = [
  '**올해는 서두르기보다 다지는 해**예요. 경금(庚金)은 불에 달궈질수록 쓸모가 생기는 쇠라서, 지금의 부담이 실력으로 남아요.',
  '월지의 편관은 책임이 먼저 오고 보상이 뒤따르는 흐름을 뜻해요. 맡은 일을 기록으로 남겨 두면 가을에 협상할 힘이 돼요.',
  '1. **봄**에는 하던 일을 마무리해요.\n2. **여름**에는 사람을 만나 보되 결정은 미뤄요.\n3. **가을**에 들어오는 제안을 살펴봐요.',
  '오늘은 가장 미뤄 둔 일 하나만 끝내 보세요.',
].join('\n\n');

/** Writes questions and answers after a session's opening reading, straight to the database. They cite what it cites. */
export async function lengthenChat({ db }: Stack, sessionId: string, length: number) {
  await db.query(
    `with grown as (update sessions set last_seq = $2, revision = revision + 1 where id = $1 returning *)
     insert into messages
       (session_id, id, seq, revision, sender_id, kind, text, status, citations, suggestions, rights_charged, created_at)
     select s.id, gen_random_uuid(), n, s.revision,
       case when asked then s.owner_id end,
       case when asked then 'question' else 'answer' end,
       case when asked then n || '번째 질문이에요. 올해 이직해도 될까요?' else $3::text || ' (' || n || ')' end,
       'done', case when asked then '[]' else m.citations end, case when asked then '[]' else m.suggestions end,
       0, m.created_at
     from grown s join messages m on m.session_id = s.id and m.seq = 1,
       generate_series(2, $2) n, lateral (select ($2 - n) % 2 = 1) turn (asked)`,
    [sessionId, length, MARKDOWN_REPLY],
  );
}
