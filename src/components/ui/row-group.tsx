import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Text } from './text';

interface GroupProps {
	readonly label?: string;
	/** A muted note under the content. */
	readonly footnote?: string;
	readonly children: ReactNode;
}

/** Any content under a section label. */
export function LabelledGroup({ label, footnote, children }: GroupProps) {
	return (
		<View className="gap-2">
			{label ? (
				<Text variant="label" className="px-1">
					{label}
				</Text>
			) : null}
			{children}
			{footnote ? (
				<Text variant="detail" className="px-1">
					{footnote}
				</Text>
			) : null}
		</View>
	);
}

/** Rows in one card, with a rule between them. */
export function RowGroup({ children, ...props }: GroupProps) {
	return (
		<LabelledGroup {...props}>
			<Card className="p-0">
				{Children.toArray(children)
					.filter(isValidElement)
					.map((row, index) => (
						<Fragment key={row.key}>
							{index > 0 && <View className="mx-4 h-px bg-border" />}
							{row}
						</Fragment>
					))}
			</Card>
		</LabelledGroup>
	);
}
