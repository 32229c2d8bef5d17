import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { stepCountSchema } from '@/services/context/context-input';
import { setEntryFields } from '@/services/entry/entry-updates';
import { ACTIVITIES } from '@/types/entry';
import { ACTIVITY_LABELS } from '@common/context-format';

import { Button } from '../ui/button';
import { FormField } from '../ui/form-field';
import { RadioRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { ACTIVITY_ICONS } from './context-items';
import type { ItemFormProps } from './item-form-props';

const stepsFormSchema = z.object({ steps: stepCountSchema });

export function StepsForm({ entry, onSave }: ItemFormProps) {
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(stepsFormSchema),
		defaultValues: { steps: String(entry.context.steps ?? '') },
	});
	const submitSteps = handleSubmit((values) => onSave(setEntryFields(values)));
	return (
		<>
			<FormField
				control={control}
				name="steps"
				label="Steps since midnight"
				inputMode="numeric"
				autoFocus={entry.context.steps === null}
				onSubmitEditing={() => submitSteps()}
			/>
			<Button label="Save" onPress={submitSteps} />
		</>
	);
}

export function ActivityForm({ entry, onSave }: ItemFormProps) {
	return (
		<RowGroup>
			{ACTIVITIES.filter((activity) => activity !== 'unknown').map((activity) => (
				<RadioRow
					key={activity}
					icon={ACTIVITY_ICONS[activity]}
					title={ACTIVITY_LABELS[activity]}
					isSelected={entry.context.activity === activity}
					onPress={() => onSave(setEntryFields({ activity }))}
				/>
			))}
		</RowGroup>
	);
}
