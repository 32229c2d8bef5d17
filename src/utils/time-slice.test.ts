import { expect, it, onTestFinished, vi } from 'vitest';

import { createTimeSlicer } from './time-slice';

it('resumes while timers are stopped, as in a backgrounded Android app', async () => {
	vi.useFakeTimers({ toFake: ['setTimeout', 'performance'] });
	vi.stubGlobal('requestIdleCallback', vi.fn(setImmediate));
	onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
	const yieldIfDue = createTimeSlicer();
	vi.advanceTimersByTime(100);
	await yieldIfDue();
	expect(requestIdleCallback).toHaveBeenCalledTimes(1);
});
