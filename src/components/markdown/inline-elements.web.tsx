import { Text } from 'react-native';

import type * as NativeModule from './inline-elements';

export const LinkText: typeof NativeModule.LinkText = ({ url, text, style }) => (
	<a href={url} target="_blank" rel="noreferrer">
		<Text style={style}>{text}</Text>
	</a>
);

export const ScriptText: typeof NativeModule.ScriptText = ({ position: Element, text, style }) => (
	<Element>
		<Text style={style}>{text}</Text>
	</Element>
);
