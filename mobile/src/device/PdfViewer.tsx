import Pdf from 'react-native-pdf'

export interface PdfViewerProps {
  /** A file in the `FileStore`. */
  uri: string
  onError: () => void
  onPressLink: (url: string) => void
}

const FIT_WIDTH = 0

export function NativePdfViewer({ uri, onError, onPressLink }: PdfViewerProps) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onError={onError}
      onPressLink={onPressLink}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  )
}
