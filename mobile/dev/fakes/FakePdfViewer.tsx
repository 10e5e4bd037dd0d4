import type { PdfViewerProps } from '../../src/device/PdfViewer'

export function FakePdfViewer({ uri }: PdfViewerProps) {
  const src = `${uri.split('#')[0]}#toolbar=0&view=FitH`
  return <iframe title="PDF" src={src} style={{ flex: 1, border: 0 }} />
}
