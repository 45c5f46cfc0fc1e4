<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#131116" />
    <link rel="icon" href="data:," />
    <title>Tableside</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      #loading {
        display: none;
        position: absolute;
        top: 45%;
        left: 10%;
        right: 10%;
        text-align: center;
        color: #aaa2b0;
        font: 16px/1.5 Inter_600SemiBold;
      }
      #root:empty + #loading {
        display: block;
      }
      #requirements {
        animation: slide-up 200ms 8s backwards;
      }
      [aria-label='Display menu'] {
        cursor: none !important;
        outline: none;
      }
      @keyframes fade {
        from {
          opacity: 0.3;
        }
      }
      @keyframes slide-up {
        from {
          opacity: 0;
          transform: translateY(4vh);
        }
      }
      [data-entrance] {
        animation: fade 200ms ease-out;
      }
      @media (prefers-reduced-motion: no-preference) {
        [data-entrance='slideUp'] {
          animation-name: slide-up;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="loading">
      Loading Tableside…
      <p id="requirements">
        Stuck here? Reload the page. It needs a browser from 2022 or later; for an older TV, plug in
        a laptop or a streaming stick.
      </p>
    </div>
    <script type="module" src="/src/main.ts"></script>
  </body>
</html>
