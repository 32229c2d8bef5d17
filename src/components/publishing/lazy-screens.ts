// One chunk: Metro moves a module that two chunks share into the first download.
export { MastodonPage } from '../posting/mastodon-page';
export { PostPage } from '../posting/post-page';
export { PublishSteps } from './publish-steps';
export { PublishedPage } from './published-page';
export { SharingCard } from './sharing-card';
