import Pdf from 'react-native-pdf'

export interface PdfViewerProps {
  /** A file in the `FileStore`. */
  uri: string
  onError: () => void
}

export function NativePdfViewer({ uri, onError }: PdfViewerProps) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={{ flex: 1 }} />
}
