import type { RosterImportOptions, RosterPreviewRead } from '../../api/generated/types.gen'

/** The props of a part of the preview that changes how the roster is read. */
export interface RosterEditorProps {
  preview: RosterPreviewRead
  options: RosterImportOptions
  onChange: (options: RosterImportOptions) => void
}
