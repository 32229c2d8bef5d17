.map-container,
.map-container.leaflet-container {
	position: absolute;
	inset: 0;
	isolation: isolate;
	border-radius: inherit;
	background: var(--default);
	font-family: 'GoogleSansFlex-Regular', sans-serif;
}

.dark .map-container.leaflet-container {
	background: var(--background);
}

.map-town {
	position: absolute;
	width: 4px;
	height: 4px;
	margin: -2px;
	border-radius: 50%;
	background: var(--muted);
}

.map-town::after {
	content: attr(data-name);
	position: absolute;
	top: 4px;
	left: 2px;
	translate: -50%;
	color: var(--muted);
	font-size: 11px;
	white-space: nowrap;
}

.map-pin {
	position: absolute;
	bottom: 0;
	left: -22px;
	display: grid;
	place-items: center;
	width: 44px;
	height: 44px;
	border-radius: 50%;
	color: var(--accent-foreground);
	font:
		12px 'GoogleSansFlex-Medium',
		sans-serif;
	cursor: pointer;
}

.map-pin:active {
	opacity: 0.6;
}

.map-pin::before {
	content: '';
	position: absolute;
	inset: 4px;
	z-index: -1;
	rotate: 45deg;
	border: 2px solid var(--surface);
	border-radius: 50% 50% 3px;
	background: var(--accent);
}

.map-pin:empty::after {
	content: '';
	width: 10px;
	height: 10px;
	border-radius: 50%;
	background: currentColor;
}
