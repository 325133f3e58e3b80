const { withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

function addManifestToExtension(project) {
  const target = project.findTargetKey(TARGET_NAME);
  // `expo prebuild --no-clean` runs over the previous project.
  if (project.buildPhase('Resources', target)) {
    return;
  }
  const [fileRef] = Object.entries(project.pbxFileReferenceSection()).find(([, { path }]) =>
    path?.includes(MANIFEST_NAME),
  );
  const buildFile = { uuid: project.generateUuid(), fileRef, target, basename: MANIFEST_NAME, group: 'Resources' };
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', target);
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
}

/**
 * Bundles the app's privacy manifest with the widget extension, which reads UserDefaults. App Store Connect requires
 * a manifest for each executable that does, and expo-widgets adds none. Remove this plugin once it does.
 * List it before expo-widgets, which creates the target: plugins modify the project in reverse order.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (projectConfig) => {
    addManifestToExtension(projectConfig.modResults);
    return projectConfig;
  });
};
