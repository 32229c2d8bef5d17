import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { describeError } from '@/errors/user-error';
import { useOpenJournal } from '@/hooks/use-runtime';
import { deleteReminder } from '@/services/reminder/reminders';
import { useLockStore } from '@/stores/lock-store';
import { showErrorToast, showToast } from '@/stores/toast';
import { type Reminder, reminderSchema } from '@/types/reminder';

import { Button } from '../ui/button';
import { ErrorText } from '../ui/error-message';
import { FormField } from '../ui/form-field';
import { ListRow } from '../ui/list-row';
import { LabelledGroup, RowGroup } from '../ui/row-group';
import { Sheet } from '../ui/sheet';
import { TimeField } from '../ui/time-field';
import { WeekdayPicker } from './weekday-picker';

interface ReminderSheetProps {
	readonly reminder: Reminder;
	readonly isNew: boolean;
	readonly onSave: (reminder: Reminder) => Promise<void>;
	/** Opens the sheet again with values that were closed unsaved. */
	readonly onResume: (reminder: Reminder) => void;
	readonly onClosed: () => void;
}

export function ReminderSheet({ reminder, isNew, onSave, onResume, onClosed }: ReminderSheetProps) {
	const journal = useOpenJournal();
	const hasPasscode = useLockStore(({ settings }) => settings !== null);
	const [isOpen, setIsOpen] = useState(true);
	const { control, formState, getValues, handleSubmit, setError } = useForm({
		resolver: zodResolver(reminderSchema),
		defaultValues: reminder,
	});
	const { errors, isDirty, isSubmitting } = formState;

	const showFailure = (error: unknown) => setError('root', { message: describeError(error) });
	const submitForm = handleSubmit((values) =>
		onSave(values).then(() => setIsOpen(false), showFailure),
	);
	const removeReminder = () =>
		deleteReminder(journal, reminder.id).then(() => {
			setIsOpen(false);
			const undoDeletion = () => void onSave(reminder).catch(showErrorToast);
			showToast('Reminder deleted', { label: 'Undo', onPress: undoDeletion });
		}, showFailure);
	const closeUnsaved = () => {
		setIsOpen(false);
		const values = getValues();
		if (isDirty) {
			showToast('Reminder not saved', { label: 'Reopen', onPress: () => onResume(values) });
		}
	};

	return (
		<Sheet
			title={isNew ? 'New reminder' : 'Edit reminder'}
			isOpen={isOpen}
			onClose={closeUnsaved}
			onClosed={onClosed}
		>
			<Controller
				control={control}
				name="time"
				render={({ field: { value, onChange } }) => (
					<RowGroup>
						<ListRow
							icon={Clock}
							title="Time"
							trailing={<TimeField label="Time" value={value} onChange={onChange} />}
						/>
					</RowGroup>
				)}
			/>
			<LabelledGroup label="Days">
				<Controller
					control={control}
					name="weekdays"
					render={({ field: { value, onChange } }) => (
						<WeekdayPicker value={value} onChange={onChange} />
					)}
				/>
				<ErrorText message={errors.weekdays?.message} />
			</LabelledGroup>
			<FormField
				multiline
				control={control}
				name="prompt"
				label="Prompt (optional)"
				placeholder="What do you want to remember about today?"
				description={
					hasPasscode
						? 'Starts your entry. With a passcode set, the notification doesn’t show it.'
						: 'Shows in the notification and starts your entry.'
				}
				className="min-h-20 web:resize-none"
			/>
			<ErrorText message={errors.root?.message} />
			<View className="gap-2">
				<Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
				{!isNew && (
					<Button
						variant="dangerGhost"
						label="Delete reminder"
						onPress={removeReminder}
					/>
				)}
			</View>
		</Sheet>
	);
}
