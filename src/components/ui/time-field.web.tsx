import type { TimeFieldProps } from './time-field';

export function TimeField({ label, value, onChange }: TimeFieldProps) {
	return (
		<input
			type="time"
			required
			aria-label={label}
			value={value}
			onChange={({ target }) => target.value && onChange(target.value)}
			className="min-h-11 rounded-full bg-default px-4 font-normal text-[min(1rem,24px)] text-foreground"
		/>
	);
}
