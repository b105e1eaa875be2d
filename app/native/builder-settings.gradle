// What belongs to whoever builds the app: the signing key, the Firebase project and the API's address.

def appRoot = rootDir.parentFile

def firebaseSettings = new File(appRoot, "google-services.json")
if (firebaseSettings.exists()) {
    // It is kept outside android/, which is erased each time it is generated.
    new File(projectDir, "google-services.json").bytes = firebaseSettings.bytes
    apply plugin: "com.google.gms.google-services"
}

def missingKeySettings = ["UPLOAD_STORE_FILE", "UPLOAD_STORE_PASSWORD", "UPLOAD_KEY_ALIAS", "UPLOAD_KEY_PASSWORD"]
    .findAll { name -> !project.findProperty(name) }

// The template signs a release with the public debug key.
android.buildTypes.release.signingConfig = null
if (missingKeySettings.isEmpty()) {
    def upload = android.signingConfigs.create("upload")
    upload.storeFile = project.file(project.property("UPLOAD_STORE_FILE"))
    upload.storePassword = project.property("UPLOAD_STORE_PASSWORD")
    upload.keyAlias = project.property("UPLOAD_KEY_ALIAS")
    upload.keyPassword = project.property("UPLOAD_KEY_PASSWORD")
    android.buildTypes.release.signingConfig = upload
}

def checkReleaseSettings = tasks.register("checkReleaseSettings", Exec) { task ->
    task.workingDir = appRoot
    task.environment("RELEASE_BUILD", "1")
    task.commandLine("node", "../node_modules/expo/bin/cli", "config", "--json")
    task.doFirst {
        if (!missingKeySettings.isEmpty()) {
            throw new GradleException("A release needs your own key. Set ${missingKeySettings.join(', ')} in ~/.gradle/gradle.properties.")
        }
    }
}

tasks.configureEach { task ->
    if (task.name == "preReleaseBuild") task.dependsOn(checkReleaseSettings)
}
