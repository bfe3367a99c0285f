<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <meta name="theme-color" content="#0B0E11" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#F4F6F7" media="(prefers-color-scheme: light)" />
    <meta name="description" content="Film ve dizi ekipleri için harcama, avans ve rapor takibi." />
    <title>Set Defteri</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/main.browser.tsx"></script>
  </body>
</html>
