import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { useDeviceValue } from '@/hooks/use-device-value';
import { IS_PROMPT_CARD_SHOWN } from '@/services/prompt/prompt-deck';

import { SwitchRow } from '../ui/list-row';

export function PromptSettingsRow() {
	const [isOn = IS_PROMPT_CARD_SHOWN.defaultValue, setIsOn] =
		useDeviceValue(IS_PROMPT_CARD_SHOWN);
	return (
		<SwitchRow
			icon={Lightbulb}
			title="Writing prompts"
			description="Above the Timeline on tablets and computers"
			isOn={isOn}
			onChange={setIsOn}
		/>
	);
}
