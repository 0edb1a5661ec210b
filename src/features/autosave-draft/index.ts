export { useAutosavedDraft, type AutosavedDraft } from './ui/useAutosavedDraft';
export { SaveErrorNotice, SaveStatus } from './ui/SaveStatus';
export { DraftTextInput } from './ui/DraftTextInput';
