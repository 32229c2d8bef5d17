@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
	--font-normal: 'GoogleSansFlex-Regular';
	--font-medium: 'GoogleSansFlex-Medium';
	--font-semibold: 'GoogleSansFlex-Medium';
	--font-display: 'DMSerifDisplay-Regular';
	--field-radius: 1rem;
}

@layer theme {
	:root {
		@variant light {
			--background: #f5f5f5;
			--foreground: #18181b;
			--muted: #66666e;
			--surface: #ffffff;
			--overlay: #f5f5f5;
			--backdrop: #00000059;
			--default: #e9e9eb;
			--color-default-hover: #dedee1;
			--accent: #18181b;
			--accent-foreground: #fafafa;
			--field-background: #ffffff;
			--border: #e2e2e5;
			--separator: #e2e2e5;
			--danger: #c81e1e;
			--danger-foreground: #ffffff;
			--color-star: #c77700;
			--color-highlight: #dedee1;
			--surface-shadow: 0 1px 3px 0 #0000000f, 0 0 1px 0 #0000000f;
			--field-shadow: 0 1px 3px 0 #0000000f, 0 0 1px 0 #0000000f;
			--overlay-shadow: 0 8px 28px 0 #00000024;
		}

		@variant dark {
			--background: #09090b;
			--foreground: #fafafa;
			--muted: #a1a1aa;
			--surface: #1a1a1d;
			--overlay: #111113;
			--backdrop: #000000a6;
			--default: #28282c;
			--color-default-hover: #333338;
			--accent: #fafafa;
			--accent-foreground: #09090b;
			--field-background: #1a1a1d;
			--border: #2c2c31;
			--separator: #2c2c31;
			--danger: #f87171;
			--danger-foreground: #09090b;
			--color-star: #fbbf24;
			--color-highlight: #45454c;
			--surface-shadow: 0 0 0 0 #00000000;
			--field-shadow: 0 0 0 0 #00000000;
			--overlay-shadow: 0 0 0 1px #ffffff1a;
		}
	}
}
