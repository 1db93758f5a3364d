// Runs react-native-audio-api's decoder as its decodeAudioData does.
// Usage: phone-decoder FILE RATE OUT. OUT gets the channel count, then each channel, all as 32-bit floats.
#include <audioapi/core/utils/AudioDecoding.h>

#include <fstream>
#include <iostream>

int main(int, char **argv) {
  auto result = audioapi::audiodecoding::decodeWithFilePath(argv[1], std::stof(argv[2]));
  if (result.is_err()) {
    std::cerr << result.unwrap_err();
    return 1;
  }
  const auto buffer = result.unwrap();
  const auto channels = static_cast<float>(buffer->getNumberOfChannels());
  std::ofstream out(argv[3], std::ios::binary);
  out.write(reinterpret_cast<const char *>(&channels), sizeof channels);
  for (size_t channel = 0; channel < buffer->getNumberOfChannels(); channel++) {
    const auto samples = buffer->getChannel(channel)->span();
    out.write(reinterpret_cast<const char *>(samples.data()), samples.size_bytes());
  }
}
