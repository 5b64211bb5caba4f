<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #120905;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #starting {
        width: 200px;
        margin: auto;
        animation: waiting 1s 1s ease-in-out infinite alternate;
      }
      @keyframes waiting {
        to {
          opacity: 0.5;
        }
      }
      @media (prefers-reduced-motion) {
        #starting {
          animation: none;
        }
      }
      /* Forced colours remove every fill, and a fill is what marks a choice. */
      @media (forced-colors: active) {
        :is([aria-checked='true'], [aria-selected='true'], [aria-pressed='true'])::after {
          content: '';
          position: absolute;
          inset: 0;
          border: 3px solid Highlight;
          border-radius: 8px;
          pointer-events: none;
        }
        /* These are shapes with no text: a switch's thumb, an ink's colour, a bar. */
        :is([role='switch'], [role='radio'], [role='slider'], [role='progressbar']) div:empty {
          forced-color-adjust: none;
          outline: 1px solid CanvasText;
        }
        [role='img'] {
          forced-color-adjust: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. このアプリにはJavaScriptが必要です。</noscript>
    <!-- The mark shows until the app's code has arrived. -->
    <div id="root">
      <svg
        id="starting"
        role="img"
        aria-label="Weather Chart Viewer"
        viewBox="0 0 1024 1024"
        fill="none"
        stroke-linecap="round"
      >
        <g stroke="#ece3d6" stroke-width="20">
          <ellipse cx="500" cy="452" rx="78" ry="64" transform="rotate(-24 500 452)" />
          <ellipse cx="506" cy="474" rx="168" ry="142" transform="rotate(-24 506 474)" opacity=".7" />
          <ellipse cx="512" cy="496" rx="258" ry="224" transform="rotate(-24 512 496)" opacity=".4" />
        </g>
        <path d="M500 452C540 590 470 720 330 770" stroke="#e69c3a" stroke-width="26" />
        <path d="M512 530l74 56-88 36zM478 660l42 82-94-8z" fill="#e69c3a" />
        <path d="M500 452c90 0 190 50 262 130" stroke="#e69c3a" stroke-width="26" />
        <path d="M574 462a40 40 0 0 1 76 28zM680 510a40 40 0 0 1 62 50z" fill="#e69c3a" />
      </svg>
    </div>
  </body>
</html>
