import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { getSqlState, SQL_STATE } from '../../db/errors.js';
import { messages } from '../../db/schema/chat.js';
import type { DeliveryRow, MessageRow } from './message-rows.js';
import type { MessageSendFrame } from './schemas.js';

export type MessageDraft = MessageSendFrame & { authorId: string };
type StoredMessage = Pick<MessageRow, 'id' | 'authorId' | 'clientId' | 'sequenceNumber' | 'sentAt'>;

interface AppendResult {
  inserted: DeliveryRow[];
  /** Per draft, its new or earlier row; undefined when its author is no longer a member. */
  stored: (StoredMessage | undefined)[];
}

// The hot path of chat: one prepared statement numbers, inserts and commits a whole batch.
const INSERT_BATCH = `
  with new_drafts as (
    select draft.*, row_number() over (order by draft.index) as batch_number
    from json_to_recordset($2) as draft(
      index int, "authorId" uuid, "clientId" uuid, body text, "itemType" item_type, "itemId" uuid
    )
    where exists (select from memberships where team_id = $1 and user_id = draft."authorId")
      and (
        select id from messages
        where author_id = draft."authorId" and client_id = draft."clientId" and team_id = $1
      ) is null
  ), thread as (
    insert into chat_threads (team_id, sequence_number)
    select $1, count(*) from new_drafts having count(*) > 0
    on conflict (team_id) do update
      set sequence_number = chat_threads.sequence_number + excluded.sequence_number
    returning sequence_number - (select count(*) from new_drafts) as previous_number
  ), inserted as (
    insert into messages (team_id, sequence_number, author_id, client_id, body, item_type, item_id)
    select $1, previous_number + batch_number, "authorId", "clientId", body, "itemType", "itemId"
    from new_drafts, thread
    returning *
  )
  select id, team_id as "teamId", sequence_number as "sequenceNumber", client_id as "clientId",
    author_id as "authorId", kind, body, item_type as "itemType", item_id as "itemId",
    sent_at as "sentAt", deletion_number as "deletionNumber",
    (select display_name from users where users.id = author_id) as "authorName",
    array(select blocker_id from user_blocks where blocked_id = author_id) as "blockerIds"
  from inserted
  order by sequence_number`;

function getIdempotencyKey(message: Pick<StoredMessage, 'authorId' | 'clientId'>): string {
  return `${message.authorId}/${message.clientId}`;
}

async function insertBatch(
  database: Database,
  teamId: string,
  drafts: MessageDraft[],
): Promise<DeliveryRow[]> {
  const records = new Map<string, object>();
  drafts.forEach(({ authorId, clientId, body, itemRef }, index) => {
    const key = getIdempotencyKey({ authorId, clientId });
    if (!records.has(key)) records.set(key, { index, authorId, clientId, body, ...itemRef });
  });
  const query = {
    name: 'insert_message_batch',
    text: INSERT_BATCH,
    values: [teamId, JSON.stringify([...records.values()])],
  };

  // A violation means that another process has just stored one of the drafts. The next attempt
  // skips that draft, so there are no more attempts than drafts.
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return (await database.$client.query<DeliveryRow>(query)).rows;
    } catch (error) {
      const isDuplicate = getSqlState(error) === SQL_STATE.uniqueViolation;
      if (!isDuplicate || attemptCount > records.size) throw error;
    }
  }
}

async function findStoredMessages(
  database: Database,
  teamId: string,
  drafts: MessageDraft[],
): Promise<StoredMessage[]> {
  const authorIds = drafts.map((draft) => draft.authorId);
  const clientIds = drafts.map((draft) => draft.clientId);
  return database
    .select()
    .from(messages)
    .where(
      and(
        inArray(messages.authorId, authorIds),
        inArray(messages.clientId, clientIds),
        eq(messages.teamId, teamId),
      ),
    );
}

/** Stores `drafts` in order. A draft that was stored before is not stored again. */
export async function appendMessages(
  database: Database,
  teamId: string,
  drafts: MessageDraft[],
): Promise<AppendResult> {
  const insertedRows = await insertBatch(database, teamId, drafts);
  const rows: StoredMessage[] =
    insertedRows.length === drafts.length
      ? insertedRows
      : await findStoredMessages(database, teamId, drafts);
  const rowsByKey = new Map(rows.map((row) => [getIdempotencyKey(row), row]));
  return {
    inserted: insertedRows,
    stored: drafts.map((draft) => rowsByKey.get(getIdempotencyKey(draft))),
  };
}
