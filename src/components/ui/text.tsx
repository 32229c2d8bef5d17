import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const getTextClassName = tv({
	// In a row, a browser would otherwise not shrink a text below its longest word.
	base: 'text-foreground web:min-w-0',
	variants: {
		variant: {
			title: 'font-display text-5xl leading-tight',
			heading: 'font-display text-3xl',
			subheading: 'font-display text-xl',
			body: 'font-normal text-base',
			strong: 'font-medium text-base',
			detail: 'font-normal text-sm text-muted',
			caption: 'font-normal text-xs text-muted',
			label: 'font-medium text-[0.6875rem] tracking-[1.6px] text-muted uppercase',
			/** No font of its own: pass a style from `useEntryFont`. */
			entry: '',
		},
		tone: {
			foreground: 'text-foreground',
			muted: 'text-muted',
			inverse: 'text-accent-foreground',
			danger: 'text-danger',
		},
	},
	defaultVariants: { variant: 'body' },
});

const HEADING_LEVELS: Readonly<Record<string, number>> = { title: 1, heading: 2 };
/** At larger scales, single words would break across lines. `web.css` has the browser's limits. */
const MAX_TEXT_SCALES: Readonly<Record<string, number>> = {
	title: 1.1,
	heading: 1.3,
	subheading: 1.5,
};

export type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export function Text({ variant, tone, className, ...props }: TextProps) {
	const level = variant && HEADING_LEVELS[variant];
	return (
		<NativeText
			{...(level ? { role: 'heading', 'aria-level': level } : undefined)}
			maxFontSizeMultiplier={variant && MAX_TEXT_SCALES[variant]}
			className={getTextClassName({ variant, tone, className })}
			{...props}
		/>
	);
}
