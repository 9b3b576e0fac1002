# Builds react-native-audio-api's C++ core and native/ as a Node-API addon for Linux.
cmake_minimum_required(VERSION 3.20)
project(trunkline_host C CXX)
set(CMAKE_CXX_STANDARD 20)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)

get_filename_component(ROOT_DIRECTORY ${CMAKE_SOURCE_DIR}/../../.. ABSOLUTE)
set(LIBRARY_DIRECTORY ${ROOT_DIRECTORY}/node_modules/react-native-audio-api/common/cpp)
# react-native-windows implements JSI on Node-API. scripts/buildHost.ts extracts it here.
set(JSI_DIRECTORY ${CMAKE_BINARY_DIR}/package/Microsoft.ReactNative.Cxx)
set(GENERATED_DIRECTORY ${CMAKE_BINARY_DIR}/generated)

# The sources include <jsi/jsi.h>, but the package's directory is named JSI.
file(MAKE_DIRECTORY ${GENERATED_DIRECTORY})
file(CREATE_LINK ${JSI_DIRECTORY}/JSI ${GENERATED_DIRECTORY}/jsi SYMBOLIC)

# The runtime's Proxy "set" trap returns undefined, which makes an assignment throw in strict mode.
file(READ ${JSI_DIRECTORY}/NodeApiJsiRuntime.cpp RUNTIME_SOURCE)
string(REGEX REPLACE
  "(hostObject->set\\(\\*this, propertyId, value\\);[\r\n ]*}\\);[\r\n ]*return )getUndefined\\(\\)"
  "\\1getBoolean(true)" RUNTIME_SOURCE "${RUNTIME_SOURCE}")
file(WRITE ${GENERATED_DIRECTORY}/NodeApiJsiRuntime.cpp.in "${RUNTIME_SOURCE}")
configure_file(${GENERATED_DIRECTORY}/NodeApiJsiRuntime.cpp.in ${GENERATED_DIRECTORY}/NodeApiJsiRuntime.cpp COPYONLY)

include_directories(include)
include_directories(SYSTEM ${LIBRARY_DIRECTORY} ${GENERATED_DIRECTORY} ${JSI_DIRECTORY} ${JSI_DIRECTORY}/node-api)
add_compile_definitions(__cdecl= NDEBUG RN_AUDIO_API_ENABLE_WORKLETS=0 RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1
  MA_NO_LIBOPUS=1 MA_NO_LIBVORBIS=1)
if(CMAKE_SYSTEM_PROCESSOR STREQUAL x86_64)
  add_compile_definitions(HAVE_X86_SSE2=1)
endif()

# libstdc++ lacks the transitive includes that the library's sources get from libc++.
set(STANDARD_HEADERS ${CMAKE_SOURCE_DIR}/include/StandardHeaders.h)

file(GLOB_RECURSE LIBRARY_SOURCES ${LIBRARY_DIRECTORY}/audioapi/*.cpp ${LIBRARY_DIRECTORY}/audioapi/*.c)
list(FILTER LIBRARY_SOURCES EXCLUDE REGEX "AppBindings|AudioRecorderHostObject|miniaudio_lib")
add_library(audio_api OBJECT ${LIBRARY_SOURCES} ${GENERATED_DIRECTORY}/NodeApiJsiRuntime.cpp ${JSI_DIRECTORY}/JSI/jsi.cpp
  ${JSI_DIRECTORY}/ApiLoaders/NodeApi.cpp ${JSI_DIRECTORY}/ApiLoaders/NodeApi_posix.cpp
  ${JSI_DIRECTORY}/ApiLoaders/JSRuntimeApi.cpp)
target_compile_options(audio_api PRIVATE -O2 -w -fno-semantic-interposition)
target_precompile_headers(audio_api PRIVATE $<$<COMPILE_LANGUAGE:CXX>:${STANDARD_HEADERS}>)

add_library(addon OBJECT Addon.cpp)
target_compile_options(addon PRIVATE -O1 -include ${STANDARD_HEADERS})

# Links the library with native/, which is compiled with the remaining arguments as its options.
function(add_engine NAME)
  add_library(${NAME} MODULE ${ROOT_DIRECTORY}/native/jsi/JsiBindings.cpp)
  set_target_properties(${NAME} PROPERTIES PREFIX "" SUFFIX ".node")
  target_compile_options(${NAME} PRIVATE -fno-semantic-interposition -include ${STANDARD_HEADERS} ${ARGN})
  target_link_options(${NAME} PRIVATE -Wl,-Bsymbolic-functions ${ARGN})
  target_link_libraries(${NAME} audio_api addon avcodec avformat avutil swresample)
endfunction()

# The phone builds use -O3 too.
add_engine(engine -O3)

# tests/native/sanitizers.test.ts builds and runs these two.
set(SANITIZER_OPTIONS -O1 -g1 -D_GLIBCXX_ASSERTIONS -fsanitize=address,undefined,float-cast-overflow
  -fno-sanitize-recover=all)
add_engine(sanitized_engine ${SANITIZER_OPTIONS})
add_executable(processor_stress ${ROOT_DIRECTORY}/tests/native/sanitizers/ProcessorStress.cpp)
target_compile_options(processor_stress PRIVATE ${SANITIZER_OPTIONS})
target_link_options(processor_stress PRIVATE -pthread ${SANITIZER_OPTIONS})
