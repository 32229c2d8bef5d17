/* Browser-only rules; Metro leaves this file out of the phone bundles. */
html {
	background: var(--background);
	color-scheme: light;
	-webkit-font-smoothing: antialiased;
	font-synthesis-weight: none;
}

/* As on phones, a larger text size leaves margins and corners alone, and headings stop growing. */
:root {
	--spacing: 4px;
	--radius: 8px;
	--text-xl: min(1.25rem, 30px);
	--text-2xl: min(1.5rem, 36px);
	--text-3xl: min(1.875rem, 39px);
	--text-5xl: min(3rem, 53px);
}

html.dark {
	color-scheme: dark;
}

* {
	scrollbar-width: thin;
	scrollbar-color: var(--color-highlight) transparent;
}

::selection {
	background: color-mix(in srgb, var(--foreground) 20%, transparent);
}

:focus-visible {
	outline: 2px solid var(--foreground);
	outline-offset: -2px;
}

.bg-accent:focus-visible,
.button__root:focus-visible {
	outline-offset: 2px;
}

/* A caret shows the focus of a text field; a container only holds it for its children. */
:is(input, textarea, [role='dialog'], [tabindex='-1']:not([role])):focus-visible {
	outline: none;
}

@media (prefers-reduced-motion: no-preference) {
	.modal-panel {
		animation: modal-enter 160ms ease-out;
	}
}

@keyframes modal-enter {
	from {
		opacity: 0;
		transform: translateY(24px);
	}
}
