// The emulator sets K_SERVICE, which makes Google's libraries assume a cloud metadata server.
delete process.env.K_SERVICE;
process.env.METADATA_SERVER_DETECTION = 'none';
