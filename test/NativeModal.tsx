import { Component } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike the preset's mock of Modal, it calls `onDismiss` on iOS. */
export default class NativeModal extends Component<ModalProps> {
  componentDidUpdate(previousProps: ModalProps) {
    const wasHidden = previousProps.visible && !this.props.visible;
    if (wasHidden && Platform.OS === 'ios') this.props.onDismiss?.();
  }

  render() {
    return this.props.visible ? <View {...this.props} /> : null;
  }
}
