import { createHash } from 'node:crypto';

const SCRIPT = 'window.close()';

/** Where the web app's consent window ends up. The app goes on when the window closes. */
export const RETURN_PAGE = {
  path: '/consents/return',
  policy: `default-src 'none'; script-src 'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`,
  html: `<!doctype html>
<html lang="pt-BR">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Investment Consolidation</title>
<main>
  <p>Feche esta janela para voltar ao aplicativo.</p>
  <p lang="en">Close this window to return to the app.</p>
</main>
<script>${SCRIPT}</script>
</html>`,
};
