import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const getTextClassName = tv({
	base: 'text-foreground',
	variants: {
		variant: {
			title: 'font-display text-5xl leading-tight',
			heading: 'font-display text-3xl web:text-[min(1.875rem,39px)]',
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
/** Headings start large; any larger, single words would break across lines. */
const MAX_HEADING_SCALE = 1.3;

export type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export function Text({ variant, tone, className, ...props }: TextProps) {
	const level = variant && HEADING_LEVELS[variant];
	return (
		<NativeText
			{...(level
				? { role: 'heading', 'aria-level': level, maxFontSizeMultiplier: MAX_HEADING_SCALE }
				: undefined)}
			className={getTextClassName({ variant, tone, className })}
			{...props}
		/>
	);
}
