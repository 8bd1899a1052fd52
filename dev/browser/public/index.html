<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wordloupe</title>
    <script>
      // desktop.html embeds this page in a phone-sized iframe.
      if (window === parent && matchMedia('(min-width: 760px)').matches) {
        location.replace(`/desktop.html${location.search}`);
      }
    </script>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="launch-screen"><img src="/icon.svg" alt="" />Loading…</div>
    <div id="status-bar" aria-hidden="true">
      <span>9:41</span>
      <svg width="54" height="13" fill="currentColor">
        <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 1h3v11h-3z" />
        <rect
          x="26.5"
          y="0.5"
          width="24"
          height="12"
          rx="4"
          fill="none"
          stroke="currentColor"
          opacity="0.5" />
        <rect x="28" y="2" width="21" height="9" rx="2.5" />
        <rect x="52" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.5" />
      </svg>
    </div>
    <div id="home-bar"></div>
    <script defer src="/dev/browser/index.bundle?platform=web"></script>
  </body>
</html>
