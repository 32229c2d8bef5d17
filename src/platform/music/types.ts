export interface MusicSource {
	/** False where the platform does not expose the now-playing item. */
	readonly isAvailable: boolean;
	getNowPlaying(): Promise<{ musicTitle: string; musicArtist: string | null } | null>;
}
