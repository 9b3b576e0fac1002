import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { useApp } from '@/core/appContext'
import { cancelPackDownload } from '@/core/packs/packDownloads'
import { getDownloadProgress, type SamplePack } from '@/domain/library/samplePack'
import { describePackContents, describePackStatus, packsText } from '@/lang/packs'

import { useIsPackUnreachable, usePackAction } from './usePackAction'

/** A pack's description, the state of its download and the actions that the state allows. */
export function PackPanel({ pack, onRemove }: { pack: SamplePack; onRemove: () => void }): ReactElement {
  const app = useApp()
  const action = usePackAction(pack)
  const isUnreachable = useIsPackUnreachable(pack)
  const { status } = pack
  const progress = getDownloadProgress(status)
  return (
    <View style={styles.panel}>
      <View style={styles.texts}>
        <Text>{pack.description}</Text>
        <Text variant="secondary" color="textSecondary">
          {progress === null ? describePackContents(pack) : describePackStatus(pack)}
        </Text>
      </View>
      {progress !== null && <ProgressBar label={packsText.getProgressLabel(pack.title)} progress={progress} />}
      {isUnreachable && <Text variant="label">{packsText.offline}</Text>}
      {!isUnreachable && status.state === 'failed' && (
        <Text variant="secondary" color={status.reason === 'interrupted' ? 'textSecondary' : 'error'}>
          {packsText.failureMessages[status.reason]}
        </Text>
      )}
      {action && <Button {...action} tone={isUnreachable || status.state === 'downloading' ? 'neutral' : 'primary'} />}
      {(status.state === 'downloading' || status.state === 'failed') && (
        <Button
          label={packsText.cancelDownload}
          tone="destructive"
          onPress={() => void cancelPackDownload(app, pack.id)}
        />
      )}
      {status.state === 'ready' && (
        <Button label={packsText.removePack} icon={Trash} tone="destructive" onPress={onRemove} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ panel: { gap: 12 }, texts: { gap: 4 } })
