import type { AuthPrompt } from 'lanterm-engine/client/Engine';

const PASSWORD =
  'password|passwort|wachtwoord|mot de passe|contraseña|senha|пароль|密码|パスワード';
const QUALIFIER = String.raw`please|enter|your|login|unix|ldap|\S+'s`;

/** Only known wordings count, because “One-time password” and “New password” are other secrets. */
const LOGIN_PASSWORD = new RegExp(
  String.raw`^((${QUALIFIER}) )*(${PASSWORD})( for \S+)? ?[:：]?$`,
  'i',
);
const NEW_PASSWORD = /\bnew (\w+ )?password/i;

export function asksForPassword({ text, echo }: AuthPrompt): boolean {
  return !echo && LOGIN_PASSWORD.test(text);
}

export function asksForNewPassword({ text, echo }: AuthPrompt): boolean {
  return !echo && NEW_PASSWORD.test(text);
}
