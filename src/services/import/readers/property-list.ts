// The plist packages that run on Hermes trim strings or leave character references undecoded.
import { DOMParser, Element, onErrorStopParsing } from '@xmldom/xmldom';

function readValue(element: Element): unknown {
	const children = Array.from(element.childNodes).filter((node) => node instanceof Element);
	const values = children.map(readValue);
	switch (element.tagName) {
		case 'plist':
			return values[0];
		case 'array':
			return values;
		case 'dict':
			return Object.fromEntries(
				children.flatMap(({ tagName }, index) =>
					tagName === 'key' ? [[values[index], values[index + 1]]] : [],
				),
			);
		case 'true':
		case 'false':
			return element.tagName;
		default:
			return element.textContent;
	}
}

/** Parses an XML property list. Every scalar stays a string. Throws if `xml` is not well-formed. */
export function parsePropertyList(xml: string): unknown {
	const parser = new DOMParser({ onError: onErrorStopParsing, locator: false });
	const { documentElement } = parser.parseFromString(xml.trim(), 'text/xml');
	return documentElement && readValue(documentElement);
}
