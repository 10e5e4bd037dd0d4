import { t } from 'i18next'
import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display'

import { AppText } from '../../components/AppText'
import { FONT_FAMILIES, type Palette } from '../../theme/tokens'
import { useTheme } from '../../theme/useTheme'
import { openWebLink } from '../../utils/webLinks'

// The library's default parser would rewrite text such as "(c)" and "--".
const PARSER = MarkdownIt({ linkify: true })

const RULES: RenderRules = {
  // Loading an image would tell its host who read the SOP, and it would be missing offline.
  image: (node) => (
    <AppText key={node.key} color="secondary">
      {t('resources.imageNotShown')}
    </AppText>
  ),
  link: (node, children) => (
    <AppText key={node.key} role="link" onPress={() => openWebLink(node.attributes.href)}>
      {children}
    </AppText>
  ),
}

/** Returning false keeps the library from passing the URL to the operating system. */
function handleLinkPress(url: string): boolean {
  openWebLink(url)
  return false
}

function buildStyles(colors: Palette) {
  const heading = { fontFamily: FONT_FAMILIES.bold, marginTop: 14, marginBottom: 4 }
  const minorHeading = { ...heading, fontSize: 17 }
  const code = { backgroundColor: colors['neutral-fill'], borderWidth: 0 }
  const listMarker = { fontFamily: FONT_FAMILIES.bold, color: colors.link, marginLeft: 2 }
  return StyleSheet.create({
    body: {
      color: colors.default,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 17,
      lineHeight: 25,
    },
    heading1: { ...heading, fontSize: 22, lineHeight: 28 },
    heading2: { ...heading, fontSize: 19 },
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    paragraph: { marginTop: 6, marginBottom: 6 },
    strong: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    em: { fontFamily: FONT_FAMILIES.medium },
    link: { color: colors.link },
    list_item: { marginVertical: 4 },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      backgroundColor: colors['warning-fill'],
      borderColor: colors.warning,
      marginLeft: 0,
      marginVertical: 6,
      paddingHorizontal: 12,
    },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.divider, marginVertical: 12 },
    table: { borderColor: colors.outline },
    tr: { borderColor: colors.outline },
  })
}

export function SopText({ markdown }: { markdown: string }) {
  const { colors } = useTheme()
  const styles = useMemo(() => buildStyles(colors), [colors])
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={styles} onLinkPress={handleLinkPress}>
      {markdown}
    </Markdown>
  )
}
