import { when } from 'mobx';

const seen = new WeakSet();

/** Waits for the login's next question, which has to be of this kind. */
export async function nextQuestion(login, kind) {
  const asked = when(() => login.question !== undefined && !seen.has(login.question));
  const result = await Promise.race([asked, login.result]);
  if (result) throw new Error(`The login ended before it asked: ${JSON.stringify(result)}`);
  seen.add(login.question);
  expect(login.question.kind).toBe(kind);
  return login.question;
}

export async function answer(login, kind, reply) {
  (await nextQuestion(login, kind)).answer(reply);
}

/** The result of a login that has nothing more to ask. */
export async function resultOf(login) {
  const asked = when(() => login.question !== undefined && !seen.has(login.question));
  const result = await Promise.race([asked, login.result]);
  if (!result) throw new Error(`The login asks: ${JSON.stringify(login.question)}`);
  return result;
}
