import { Pressable, Text, TextInput, View } from 'react-native';

/** Has no camera: text submitted in its field counts as a scanned QR code. */
export function CodeScanner({ isActive, onScan, onError }) {
  return (
    <View className="absolute inset-0 justify-end bg-scrim">
      <Pressable
        role="button"
        onPress={() => onError(new Error('Simulated camera error'))}
      >
        <Text className="p-2 text-center font-regular text-caption text-white underline">
          Simulate a camera error
        </Text>
      </Pressable>
      <TextInput
        aria-label="QR code text"
        placeholder="Stand-in camera: type a QR code’s text"
        placeholderTextColor="#b8c4c0"
        readOnly={!isActive}
        className="p-2 text-center font-regular text-caption text-white"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      />
    </View>
  );
}
