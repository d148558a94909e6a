import { asksForNewPassword, asksForPassword } from './passwordPrompts';

const hidden = text => ({ text, echo: false });

test.each([
  'Password:',
  "demo@nas's password:",
  'Password for demo@freebsd:',
  'Enter your LDAP password:',
  'Mot de passe :',
  '密码：',
])('“%s” asks for the password', text => {
  expect(asksForPassword(hidden(text))).toBe(true);
});

test.each([
  "One-time password (OATH) for `demo':",
  'Verification code:',
  'Password & verification code:',
  'New password:',
  'Retype new password:',
])('“%s” asks for something else', text => {
  expect(asksForPassword(hidden(text))).toBe(false);
});

test('a prompt whose answer is shown does not ask for the password', () => {
  expect(asksForPassword({ text: 'Password:', echo: true })).toBe(false);
});

test.each(['New password:', 'Enter new UNIX password:'])('“%s” asks for a new password', text => {
  expect(asksForNewPassword(hidden(text))).toBe(true);
});
