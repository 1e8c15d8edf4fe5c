<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F8FAFC" />
    <title>Larder</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8fafc;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
        flex: 1;
      }
      :focus-visible {
        outline: 2px solid #1d4ed8;
        outline-offset: 2px;
      }
      /* A field's box draws its own ring, and a dialog takes focus only to hand it on. */
      input:focus-visible,
      textarea:focus-visible,
      [tabindex="-1"]:focus-visible {
        outline: none;
      }
      [role="switch"],
      [role="radio"],
      [role="checkbox"],
      [role="tab"] {
        -webkit-user-select: none;
        user-select: none;
      }
      [data-glyphs]::before {
        content: attr(data-glyphs);
      }
      /* A long text grows its field, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* Safari on a phone zooms in on any smaller field. */
      @supports (-webkit-touch-callout: none) {
        input,
        textarea {
          font-size: 16px !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Larder needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
