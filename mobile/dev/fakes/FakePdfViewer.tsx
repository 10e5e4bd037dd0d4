import type { PdfViewerProps } from '../../src/device/PdfViewer'

export function FakePdfViewer({ uri }: PdfViewerProps) {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />
}
