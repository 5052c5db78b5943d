require 'erb'
require 'json'

# Hands settings.json to Xcode as build settings. The example's blanks do for a
# debug build; check-settings.sh stops a release that has any.
def write_settings_xcconfig!
  source = %w[settings.json settings.example.json]
    .map { |name| File.join(__dir__, '..', name) }
    .find { |path| File.exist?(path) }
  settings = JSON.parse(File.read(source, encoding: 'UTF-8'))
  link_domain = settings.dig('app', 'linkDomain').to_s

  values = {
    # Percent-encoded, since an xcconfig takes the // of an address for a comment.
    'APP_SETTINGS' => ERB::Util.url_encode(settings['app'].to_json),
    'MAPS_KEY' => settings.dig('ios', 'mapsKey'),
    'DEVELOPMENT_TEAM' => settings.dig('ios', 'teamId'),
    'LINK_DOMAIN' => link_domain,
    'CODE_SIGN_ENTITLEMENTS' => link_domain.empty? ? '' : 'Baraha/AppLinks.entitlements',
  }
  lines = values.map { |name, value| "#{name} = #{value}\n" }
  File.write(File.join(__dir__, 'Settings.generated.xcconfig'), lines.join)
end
