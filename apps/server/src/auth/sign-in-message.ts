import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@habit/core';

const APP_NAME = 'Habit Board';
const INSTRUCTION = `Enter this code in ${APP_NAME} to sign in.`;
const EXPIRY_NOTE = `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const SAFETY_NOTE =
  'If you didn’t ask for it, you can ignore this email. Never share the code: we will not ask you for it.';

/**
 * Builds the email that carries `code`. The subject omits the code, since mail services log
 * subjects. The HTML uses a table and inline styles, which every mail client renders.
 */
export function buildSignInMessage(code: string) {
  return {
    subject: `Your ${APP_NAME} sign-in code`,
    text: `Your code is ${code}\n\n${INSTRUCTION} ${EXPIRY_NOTE}\n\n${SAFETY_NOTE}\n`,
    html: `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your ${APP_NAME} sign-in code</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#f4f4f2;color:#1c1c1e;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" style="max-width:440px;background:#ffffff;border-radius:16px">
      <tr>
        <td style="padding:32px">
          <h1 style="margin:0 0 8px;font-size:22px">Your sign-in code</h1>
          <p style="margin:0;font-size:16px;line-height:24px">${INSTRUCTION}</p>
          <p style="margin:24px 0;padding:16px;background:#f4f4f2;border-radius:12px;font-size:34px;font-weight:bold;letter-spacing:8px;text-align:center">${code}</p>
          <p style="margin:0 0 16px;font-size:16px;line-height:24px">${EXPIRY_NOTE}</p>
          <p style="margin:0;font-size:14px;line-height:20px;color:#5f5f66">${SAFETY_NOTE}</p>
        </td>
      </tr>
    </table>
  </body>
</html>`,
  };
}
