import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.45 system-ui, sans-serif; --background: #f6f5f1; --surface: #fff; --text: #1b1a17; --secondary: #66635d; --outline: #949089; --danger: #c62f2f; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0e0e10; --surface: #1c1c1f; --text: #f4f3f0; --secondary: #adacb2; --outline: #6d6d75; --danger: #ff847d; }
  }
  body { max-width: 26rem; margin: 3rem auto; padding: 0 1.25rem; background: var(--background); color: var(--text); }
  h1 { font-size: 1.7rem; line-height: 1.2; letter-spacing: -0.02em; }
  h1 + p, label { color: var(--secondary); }
  form { margin-top: 1.5rem; }
  label { font-size: 0.85rem; font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; margin: 0.375rem 0; padding: 0.8rem 1rem; font: inherit; }
  input { border: 1px solid var(--outline); border-radius: 14px; background: var(--surface); color: inherit; }
  button { border: 0; border-radius: 2rem; background: var(--text); color: var(--surface); font-weight: 600; }
  button:disabled { opacity: 0.5; }
  #code-form button { background: var(--danger); }
`;

const SCRIPT = `
  const MESSAGES = {
    invalid_request: 'That doesn’t look right. Check it and try again.',
    undeliverable_email: 'That address can’t receive email. Check it and try again.',
    invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
    rate_limited: 'Too many attempts. Please try again later.',
  };
  const [emailForm, codeForm] = document.forms;
  const statusText = document.getElementById('status');

  async function sendRequest(path, options) {
    const response = await fetch('../v1/' + path, options);
    if (!response.ok) throw new Error((await response.json()).errorCode);
    return response;
  }

  function postJson(path, body) {
    const headers = { 'content-type': 'application/json' };
    return sendRequest(path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  function handleSubmit(form, submitForm) {
    form.addEventListener('submit', async (event) => {
      event.preventDefault();
      const button = form.querySelector('button');
      button.disabled = true;
      statusText.textContent = await submitForm().catch(
        (error) => MESSAGES[error.message] ?? 'We can’t do that just now. Please try again soon.',
      );
      button.disabled = false;
    });
  }

  handleSubmit(emailForm, async () => {
    await postJson('auth/codes', { email: emailForm.email.value });
    codeForm.hidden = false;
    codeForm.code.focus();
    return 'We’ve emailed you a code.';
  });

  handleSubmit(codeForm, async () => {
    const body = { email: emailForm.email.value, code: codeForm.code.value.trim() };
    const { sessionToken } = await (await postJson('auth/sessions', body)).json();
    const headers = { authorization: 'Bearer ' + sessionToken };
    await sendRequest('account', { method: 'DELETE', headers });
    emailForm.hidden = codeForm.hidden = true;
    return 'Your account has been deleted.';
  });
`;

const PAGE = `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Delete your Habit Board account</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <h1>Delete your Habit Board account</h1>
      <p>This removes your email address from our server straight away and signs you out everywhere.
        Your habits are on your phone, not with us, and they stay there.</p>
      <form id="email-form">
        <label for="email">Email address</label>
        <input id="email" type="email" autocomplete="email" required>
        <button>Email me a code</button>
      </form>
      <form id="code-form" hidden>
        <label for="code">Code</label>
        <input id="code" inputmode="numeric" autocomplete="one-time-code" required>
        <button>Delete account</button>
      </form>
      <p id="status" role="status"></p>
    </main>
    <script>${SCRIPT}</script>
  </body>
</html>`;

function getSourceHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${getSourceHash(SCRIPT)}`,
  `style-src ${getSourceHash(STYLE)}`,
  "connect-src 'self'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/**
 * Registers GET /account/delete, the web page that Google Play requires. It is static and calls
 * the app's routes, so deletion needs an emailed code and is subject to the same limits.
 */
export async function registerDeletionPage(app: FastifyInstance): Promise<void> {
  app.get('/account/delete', (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', CONTENT_SECURITY_POLICY)
      .send(PAGE),
  );
}
