import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Zap from 'lucide-react-native/icons/zap';
import { type ComponentType, useState } from 'react';
import { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { formatInstant } from '@/utils/format-date';

import { isFromOtherJournal } from './fake-watch';
import { fakeWatch } from './watch-environment';
import { WatchButton, WatchCaption, WatchCard } from './watch-parts';
import { styles, WATCH_COLORS } from './watch-styles';

export type WatchRoute = 'Home' | 'Dictate' | 'Quick entry' | 'Recent' | 'Waiting';

interface WatchViewProps {
	readonly onNavigate: (route: WatchRoute) => void;
}

function MenuView({ onNavigate }: WatchViewProps) {
	const waitingCount = useStore(fakeWatch.store, ({ outbox }) => outbox.length);
	return (
		<>
			{waitingCount > 0 && (
				<WatchButton
					icon={Clock}
					label={`${waitingCount} waiting`}
					onPress={() => onNavigate('Waiting')}
				/>
			)}
			<WatchButton
				isPrimary
				icon={Mic}
				label="Dictate"
				onPress={() => onNavigate('Dictate')}
			/>
			<WatchButton icon={MapPin} label="Check in" onPress={fakeWatch.addCheckIn} />
			<WatchButton icon={Zap} label="Quick entry" onPress={() => onNavigate('Quick entry')} />
			<WatchButton icon={ImageIcon} label="Last photo" onPress={fakeWatch.addLastPhoto} />
			<WatchButton icon={BookOpen} label="Recent" onPress={() => onNavigate('Recent')} />
		</>
	);
}

function DictationView({ onNavigate }: WatchViewProps) {
	const [text, setText] = useState('');
	const finishDictation = () => {
		fakeWatch.addDictation(text);
		onNavigate('Home');
	};
	return (
		<>
			<TextInput
				autoFocus
				multiline
				aria-label="Dictated text"
				placeholder="Type what you would say"
				placeholderTextColor={WATCH_COLORS.muted}
				style={[styles.card, styles.text, styles.input]}
				value={text}
				onChangeText={setText}
			/>
			<WatchButton isPrimary label="Done" onPress={finishDictation} />
		</>
	);
}

function TemplatesView({ onNavigate }: WatchViewProps) {
	const templates = useStore(fakeWatch.store).snapshot?.templates ?? [];
	if (templates.length === 0)
		return (
			<WatchCaption>Add quick entries on your iPhone, in Settings under Watch.</WatchCaption>
		);
	return templates.map((template) => (
		<WatchButton
			key={template.id}
			label={template.title}
			onPress={() => {
				fakeWatch.addQuickEntry(template);
				onNavigate('Home');
			}}
		/>
	));
}

function RecentView() {
	const { snapshot } = useStore(fakeWatch.store);
	if (!snapshot?.entries.length) return <WatchCaption>No entries yet.</WatchCaption>;
	return (
		<>
			{snapshot.isTextHidden && <WatchCaption>Your passcode hides the text.</WatchCaption>}
			{snapshot.entries.map(({ id, createdAt, timeZone, text, placeName }) => (
				<WatchCard
					key={id}
					title={formatInstant(createdAt, 'monthDay', timeZone)}
					text={text}
					caption={[formatInstant(createdAt, 'time', timeZone), placeName]
						.filter(Boolean)
						.join(' · ')}
				/>
			))}
		</>
	);
}

function OutboxView() {
	const { outbox, snapshot } = useStore(fakeWatch.store);
	if (outbox.length === 0) return <WatchCaption>Nothing is waiting.</WatchCaption>;
	return outbox.map(({ action, reply }) => {
		const isOrphaned = isFromOtherJournal(action, snapshot);
		return (
			<WatchCard
				key={action.actionId}
				title={formatInstant(action.createdAt, 'time', action.timeZone)}
				text={isOrphaned ? undefined : action.text}
				caption={reply?.message ?? 'Waiting for your iPhone.'}
			>
				{reply && (
					<>
						<WatchButton
							label={isOrphaned ? 'Save to this journal' : 'Try again'}
							onPress={() => fakeWatch.retryAction(action.actionId)}
						/>
						<WatchButton
							label="Delete"
							onPress={() => fakeWatch.deleteAction(action.actionId)}
						/>
					</>
				)}
			</WatchCard>
		);
	});
}

export const WATCH_VIEWS: Record<WatchRoute, ComponentType<WatchViewProps>> = {
	Home: MenuView,
	Dictate: DictationView,
	'Quick entry': TemplatesView,
	Recent: RecentView,
	Waiting: OutboxView,
};
