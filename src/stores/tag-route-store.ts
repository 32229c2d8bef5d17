import { router } from 'expo-router';
import { mapValues } from 'es-toolkit/object/mapValues';
import { create } from 'zustand';

/**
 * The tag of each `/tags/[key]` route. A tag is the writer's own word, so it stays out of the URL,
 * which the browser's history keeps and a reload sends to the server.
 */
export const useTagRouteStore = create<Readonly<Record<string, string>>>(() => ({}));

export function navigateToTag(tag: string): void {
	const key = Date.now().toString(36);
	useTagRouteStore.setState({ [key]: tag });
	router.push(`/tags/${key}`);
}

/** Points the open pages of `tag` at `newTag`, and returns a function that reverts that. */
export function retargetTagRoutes(tag: string, newTag: string): () => void {
	const routes = useTagRouteStore.getState();
	useTagRouteStore.setState(mapValues(routes, (value) => (value === tag ? newTag : value)));
	return () => useTagRouteStore.setState(routes);
}
