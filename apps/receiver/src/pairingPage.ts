import { formatHostAddress } from '@tableside/core/pairing';
import { formatReceiverUrl, type ReceiverInvitation } from '@tableside/core/receiverPairing';
import { renderSVG } from 'uqr';

// 1 rem is 10 px at 1920 × 1080, so the layout is the same at any resolution.
const STYLE = `
  html { height: 100%; font-size: min(100vw / 192, 100vh / 108); cursor: none; }
  body {
    height: 100%; margin: 0; display: grid; place-items: center; color: #f3eee6;
    background: radial-gradient(circle at 28% 50%, #2e2620, #131116 55%, #08070a);
    font: 3.8rem/1.4 Inter, system-ui, sans-serif;
  }
  main { display: flex; align-items: center; gap: 11rem; max-width: 172rem; }
  svg { flex: none; width: 64rem; border-radius: 3rem; box-shadow: 0 0 12rem #e6b35c33; shape-rendering: crispEdges; }
  h1 { margin: 0 0 2rem; font: small-caps bold 9rem/1.15 Georgia, serif; }
  p { margin: 0; color: #aaa2b0; }
  b { color: #f3eee6; }
  dl { margin: 6rem 0 0; }
  dt, .brand { font-size: 2.8rem; font-weight: 600; letter-spacing: 0.3rem; text-transform: uppercase; color: #aaa2b0; }
  dd { margin: 0 0 2.4rem; font-size: 5.2rem; font-weight: 600; }
  .brand { color: #e6b35c; }
  .code { margin: 0; font-size: 11rem; line-height: 1.15; font-weight: 700; letter-spacing: 1.4rem; color: #e6b35c; }
`;

// The address can appear or change after the page has loaded.
const SCRIPT = `
  let wakeLock;
  setInterval(async () => {
    const html = await (await fetch(location.href)).text();
    const content = new DOMParser().parseFromString(html, 'text/html').querySelector('main');
    if (content) document.querySelector('main').replaceWith(content);
    if (!wakeLock || wakeLock.released) wakeLock = await navigator.wakeLock.request().catch(console.warn);
  }, 2000);
`;

const OFFLINE_CONTENT = `<div>
  <p class="brand">Tableside</p>
  <h1>Waiting for a network</h1>
  <p>Connect this computer to the same Wi-Fi or Ethernet as the GM.</p>
</div>`;

function renderInvitation(invitation: ReceiverInvitation): string {
  const qrOptions = { border: 4, whiteColor: '#f3ead6', blackColor: '#251c15' };
  return `${renderSVG(formatReceiverUrl(invitation), qrOptions)}
    <div>
      <p class="brand">Tableside</p>
      <h1>Pair this screen</h1>
      <p>In the GM’s app, open <b>Session</b>, tap <b>Pair&nbsp;a&nbsp;Raspberry&nbsp;Pi</b> and scan the code.</p>
      <dl>
        <dt>Address</dt><dd>${formatHostAddress(invitation.address)}</dd>
        <dt>Code</dt><dd class="code">${invitation.receiverCode}</dd>
      </dl>
    </div>`;
}

/** `invitation` is null while this computer has no LAN address. It holds no user's text. */
export function renderPairingPage(invitation: ReceiverInvitation | null): string {
  return `<!doctype html>
<html lang="en">
  <head><title>Tableside receiver</title><link rel="icon" href="data:,"><style>${STYLE}</style></head>
  <body>
    <main>${invitation ? renderInvitation(invitation) : OFFLINE_CONTENT}</main>
    <script>${SCRIPT}</script>
  </body>
</html>`;
}
