/**
 * The one token of 1.0.0 becomes the Main code, so that it shows before the next sync. A
 * regenerate that was left unanswered is sent again.
 */
export const CODES = `
  INSERT INTO meta (key, value)
  SELECT 'codeReplies', json_object('main', json_object(
    'name', 'Main', 'createdAt', stamp, 'changedAt', stamp, 'revision', 0, 'token', token,
    'tokenCreatedAt', stamp, 'endsAt', NULL, 'ended', json('false')
  ))
  FROM (
    SELECT value ->> '$.live.token' AS token, value ->> '$.live.createdAt' AS stamp
    FROM meta WHERE key = 'code'
  )
  WHERE token IS NOT NULL;

  INSERT INTO meta (key, value)
  SELECT 'codeMemory', json_object('unanswered', json_array(json_object(
    'codeId', 'main',
    'request', json_object('action', 'regenerate', 'token', value ->> '$.live.token')
  )))
  FROM meta WHERE key = 'code' AND value ->> '$.inDoubt' AND value ->> '$.live.token' IS NOT NULL;

  DELETE FROM meta WHERE key = 'code';`;
