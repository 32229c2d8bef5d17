<!doctype html>
<html lang="%LANG_ISO_CODE%">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="theme-color" content="#f5f5f5" media="(prefers-color-scheme: light)" />
		<meta name="theme-color" content="#09090b" media="(prefers-color-scheme: dark)" />
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icons/maskable.png" />
		<title>%WEB_TITLE%</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript>Yestern needs JavaScript to open your journal.</noscript>
		<div id="root"></div>
	</body>
</html>
