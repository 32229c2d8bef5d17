import { Linking, Text, type TextStyle } from 'react-native';

import { UserError } from '@/errors/user-error';
import { showErrorToast } from '@/stores/toast';

import { useMarkdownTheme } from './markdown-context';

export interface InlineProps {
	readonly text: string;
	readonly style: TextStyle;
}

const LINK_ERROR = new UserError('No app on this device opens that link.');

const SCRIPT_ALPHABETS = {
	sup: {
		plain: '0123456789+-−=() abcdefghijklmnoprstuvwxyz',
		shifted: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
	},
	sub: { plain: '0123456789+-−=()', shifted: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎' },
};

export function LinkText({ url, text, style }: InlineProps & { readonly url: string }) {
	const openLink = () => void Linking.openURL(url).catch(() => showErrorToast(LINK_ERROR));
	return (
		<Text role="link" style={style} onPress={openLink}>
			{text}
		</Text>
	);
}

/** Native text has no baseline shift. Unicode's own forms are used, or else smaller letters. */
export function ScriptText({
	position,
	text,
	style,
}: InlineProps & { readonly position: 'sub' | 'sup' }) {
	const { fontSize } = useMarkdownTheme().font;
	const { plain, shifted } = SCRIPT_ALPHABETS[position];
	const characters = Array.from(text, (character) => shifted[plain.indexOf(character)]);
	return characters.includes(undefined) ? (
		<Text style={[style, { fontSize: fontSize * 0.7 }]}>{text}</Text>
	) : (
		<Text style={style}>{characters.join('')}</Text>
	);
}
